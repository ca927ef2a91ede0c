export {default} from '../../test/fakes/FakeWidgetBridge';
