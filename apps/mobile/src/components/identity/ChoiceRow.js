import { ListRow } from '../common/ListRow';
import { CheckMark } from '../habits/CheckMark';

/** A ListRow that links or unlinks something. */
export function ChoiceRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} />}
      {...rowProps}
    />
  );
}
