import {
  isHttpsUrl,
  LIBRARY_KINDS,
  LIBRARY_TEXT_LIMITS,
  LIBRARY_TOPICS,
} from '@daystone/domain/library';
import { capitalize } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { deleteLibraryItem, saveLibraryItem } from '../../api/library';
import { EditorScreen } from '../../components/admin/EditorScreen';
import {
  FormChips,
  FormSection,
  FormSwitch,
  FormTextField,
} from '../../components/admin/FormFields';
import {
  buildLibraryItemBody,
  buildLibraryItemValues,
  getAuthorsError,
  getIsbnError,
  getUrlError,
} from '../../components/admin/libraryItemForm';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { LibraryCover } from '../../components/library/LibraryCover';
import { formatItemCaption } from '../../components/library/libraryDisplay';

const PREVIEW_WIDTH = 112;
const URL_FIELD_PROPS = {
  limit: LIBRARY_TEXT_LIMITS.url,
  getError: getUrlError,
  placeholder: 'https://',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

function buildRemoval(item) {
  return {
    label: 'Remove from Library',
    icon: 'trash-outline',
    confirmation: {
      title: `Remove “${item.title}”?`,
      message: 'It leaves every member’s Library. This can’t be undone.',
      confirmLabel: 'Remove',
    },
    sendRequest: (api) => deleteLibraryItem(api, item.id),
  };
}

function CoverPreview({ sequence = 0 }) {
  const draft = buildLibraryItemBody(useWatch());
  const coverUrl = isHttpsUrl(draft.coverUrl ?? '') ? draft.coverUrl : null;
  return (
    <Column gap="sm" align="center">
      <LibraryCover
        item={{ ...draft, title: draft.title.trim() || 'Untitled', coverUrl, sequence }}
        fixedWidth={PREVIEW_WIDTH}
      />
      <Text variant="caption" color="textMuted">
        {formatItemCaption(draft)}
      </Text>
    </Column>
  );
}

export function LibraryItemEditorScreen({ route }) {
  const item = route.params?.item;
  return (
    <EditorScreen
      noun="item"
      resourceId={item?.id}
      defaultValues={buildLibraryItemValues(item)}
      save={(api, itemId, values) => saveLibraryItem(api, itemId, buildLibraryItemBody(values))}
      removal={item && buildRemoval(item)}
    >
      <CoverPreview sequence={item?.sequence} />
      <FormSection title="What it is">
        <FormTextField
          name="title"
          label="Title"
          limit={LIBRARY_TEXT_LIMITS.title}
          requiredMessage="Give it a title."
          autoCapitalize="words"
        />
        <FormTextField
          name="authors"
          label="Authors"
          hint="Put a comma between names."
          getError={getAuthorsError}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          name="description"
          label="Description"
          placeholder="What it’s about, and who it’s for"
          limit={LIBRARY_TEXT_LIMITS.description}
          requiredMessage="Say why it’s worth a member’s time."
          multiline
        />
      </FormSection>
      <FormSection title="Where it goes">
        <FormChips name="kind" label="Format" values={LIBRARY_KINDS} formatValue={capitalize} />
        <FormChips name="topic" label="Topic" values={LIBRARY_TOPICS} formatValue={capitalize} />
        <FormSwitch
          name="premium"
          icon="lock-closed-outline"
          title="Premium only"
          subtitle="Free members see just the cover"
        />
      </FormSection>
      <FormSection title="Optional extras">
        <FormTextField
          name="externalUrl"
          label="Link"
          hint="Where members can read, buy or borrow it."
          {...URL_FIELD_PROPS}
        />
        <FormTextField
          name="coverUrl"
          label="Cover image"
          hint="Without one, it gets the lettered cover above."
          {...URL_FIELD_PROPS}
        />
        <FormTextField
          name="isbn"
          label="ISBN"
          placeholder="10 or 13 digits"
          limit={LIBRARY_TEXT_LIMITS.isbn}
          getError={getIsbnError}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      </FormSection>
    </EditorScreen>
  );
}
