import SchoolList from '../school/SchoolList';
import Sheet from '../Sheet';

export default function SchoolSheet({ onPick, onClose }) {
  function pick({ id, name }) {
    onPick({ id, name });
    onClose();
  }
  return (
    <Sheet tall title="Choose a school" onClose={onClose}>
      <SchoolList autoFocus onPick={pick} />
    </Sheet>
  );
}
