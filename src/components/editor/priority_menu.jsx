import {observer} from 'mobx-react-lite';
import {useServices} from '../hooks/use_store';
import {PRIORITIES} from '../notes/priorities';

function PriorityMenu({draft, label, children}) {
  const {Menu} = useServices();
  const items = PRIORITIES.map(({title}, priority) => ({
    title,
    isChecked: priority === draft.priority,
    onPress: () => draft.setProperties({priority}),
  }));
  return (
    <Menu label={label} sections={[items]}>
      {children}
    </Menu>
  );
}

export default observer(PriorityMenu);
