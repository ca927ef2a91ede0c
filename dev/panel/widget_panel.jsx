import {useEffect, useReducer} from 'react';
import './widget_panel.css';
import WidgetView from './widget_view';

const WIDGETS = [
  {id: 'large', size: 'large', label: 'Large widget'},
  {id: 'small-1', size: 'small', label: 'First small widget'},
  {id: 'small-2', size: 'small', label: 'Second small widget'},
  {id: 'medium', size: 'medium', label: 'Medium widget'},
];

function TargetSelect({label, catalog, snapshot, onChange}) {
  // A configured note stays selected after it leaves the catalog.
  const isListed = !snapshot || catalog.some(({key}) => key === snapshot.key);
  const choices = isListed ? catalog : [...catalog, snapshot];
  const renderOptions = kind =>
    choices
      .filter(choice => choice.kind === kind)
      .map(({key, title, subtitle}) => (
        <option key={key} value={key}>
          {title} · {subtitle}
        </option>
      ));

  return (
    <select
      aria-label={`${label} target`}
      value={snapshot?.key ?? ''}
      onChange={event => onChange(event.target.value)}>
      <option value="">No target</option>
      <optgroup label="Folders">{renderOptions('folder')}</optgroup>
      <optgroup label="Notes">{renderOptions('note')}</optgroup>
    </select>
  );
}

/** A home screen whose widgets draw from the documents that the app writes. */
export default function WidgetPanel({app: {services, store}}) {
  const {widgetBridge} = services;
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => widgetBridge.subscribe(forceRender), [widgetBridge]);

  // On a phone, the app enters the background before the home screen shows.
  const showHomeScreen = () => store.widgets.sync('background');

  function configureWidget(widgetId, targetKey) {
    widgetBridge.setTargetKey(widgetId, targetKey);
    store.widgets.sync('foreground');
  }

  const catalog = widgetBridge.parseDocument('catalog').snapshots;
  return (
    <section onPointerEnter={showHomeScreen} onFocus={showHomeScreen}>
      <h2>Home screen widgets</h2>
      <div className="home-screen">
        {WIDGETS.map(({id, size, label}) => {
          const snapshot = widgetBridge.getSnapshot(id);
          return (
            <div key={id} className={`widget-slot ${size}`}>
              <WidgetView
                label={label}
                size={size}
                snapshot={snapshot}
                onOpenLink={store.openLink}
              />
              <TargetSelect
                label={label}
                catalog={catalog}
                snapshot={snapshot}
                onChange={targetKey => configureWidget(id, targetKey)}
              />
            </div>
          );
        })}
      </div>
    </section>
  );
}
