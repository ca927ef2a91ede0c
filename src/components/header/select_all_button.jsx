import HeaderButton from './header_button';

export default function SelectAllButton({
  isAllSelected,
  onSelectAll,
  onDeselectAll,
}) {
  // "Deselect all" would run into the centred count on a narrow screen.
  return isAllSelected ? (
    <HeaderButton
      title="Deselect"
      aria-label="Deselect all"
      onPress={onDeselectAll}
    />
  ) : (
    <HeaderButton title="Select all" onPress={onSelectAll} />
  );
}
