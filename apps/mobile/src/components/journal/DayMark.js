import { View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';

/** The circle of a calendar day. `status` is a result of getJournalDayStatus. */
export function DayMark({ status, size, isToday = false, children }) {
  const styles = useStyles();
  const sizeStyle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.mark, sizeStyle, styles[status], isToday && styles.today]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { alignItems: 'center', justifyContent: 'center' },
  written: { backgroundColor: colors.accent },
  missed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.error },
  today: { borderWidth: 2, borderColor: colors.text },
}));
