import { useServices } from '../../hooks/useServices';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** Opens a new e-mail to support. Renders nothing in a build without a support address. */
export function ContactCard() {
  const { supportEmail, links, snackbar } = useServices();
  if (!supportEmail) return null;

  function composeEmail() {
    links
      .openExternalUrl(`mailto:${supportEmail}`)
      .catch(() => snackbar.show({ text: `No mail app found. Write to ${supportEmail}.` }));
  }

  return (
    <ListCard>
      <ListRow
        icon="mail-outline"
        title="Contact us"
        subtitle={supportEmail}
        onPress={composeEmail}
      />
    </ListCard>
  );
}
