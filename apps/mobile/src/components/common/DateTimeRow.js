import { getLocalDate } from '@daystone/domain/dates';
import { useServices } from '../../hooks/useServices';
import { formatDate, formatTime } from '../../utils/formatDates';
import { ListRow } from './ListRow';

/** Edits the 'date' or the 'time' of the Date `value`. Takes `minimumDate` and `maximumDate`. */
export function DateTimeRow({ title, subtitle, icon, mode, value, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const valueText =
    mode === 'time' ? formatTime(value) : formatDate(getLocalDate(value), 'shortWithYear');
  const picker = (
    <DateTimePicker
      label={title}
      mode={mode}
      value={value}
      valueText={valueText}
      {...pickerProps}
    />
  );
  return <ListRow title={title} subtitle={subtitle} icon={icon} trailing={picker} />;
}
