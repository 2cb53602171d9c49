import { getSiteName } from '@daystone/domain/library';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { roundCorners, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function SourceLink({ source: { title, url }, number }) {
  const styles = useStyles();
  const openWebPage = useOpenWebPage();
  const siteName = getSiteName(url);

  return (
    <Touchable
      role="link"
      label={`${title}, ${siteName}`}
      onPress={() => openWebPage(url)}
      style={styles.link}
    >
      <Text variant="smallStrong" color="accentText" isTabular>
        {number}
      </Text>
      <Column isFlexible>
        <Text variant="smallMedium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {siteName}
        </Text>
      </Column>
      <Icon name="open-outline" color="textMuted" size={16} />
    </Touchable>
  );
}

export function SourceList({ sources }) {
  if (sources.length === 0) return null;
  return (
    <Column gap="xs">
      {sources.map((source, index) => (
        <SourceLink key={source.url} source={source} number={index + 1} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    ...roundCorners(spacing.md),
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
