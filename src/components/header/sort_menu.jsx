import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {View} from 'react-native';
import {touchTarget} from '../../theme';
import {useServices} from '../hooks/use_store';
import Icon from '../icon';

const DIRECTIONS = [
  {dir: 'asc', title: 'Ascending'},
  {dir: 'desc', title: 'Descending'},
];

export default function SortMenu({options, sort, onChange}) {
  const {Menu} = useServices();
  const keyItems = options.map(({key, dir, title}) => ({
    title,
    isChecked: key === sort.key,
    onPress: () => onChange(key === sort.key ? sort : {key, dir}),
  }));
  const directionItems = DIRECTIONS.map(({dir, title}) => ({
    title,
    isChecked: dir === sort.dir,
    onPress: () => onChange({key: sort.key, dir}),
  }));
  return (
    <Menu label="Sort" sections={[keyItems, directionItems]}>
      <View style={touchTarget}>
        <Icon icon={ArrowUpDown} color="accentText" />
      </View>
    </Menu>
  );
}
