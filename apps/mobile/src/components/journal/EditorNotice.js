import { spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Card } from '../common/Card';
import { DescriptionRow } from '../common/DescriptionRow';

export function EditorNotice({ icon, title, message, children }) {
  return (
    <Card aria-live="polite" style={useStyles().card}>
      <DescriptionRow icon={icon} title={title} text={message} isCompact />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, borderWidth: 1, borderColor: colors.accent },
}));
