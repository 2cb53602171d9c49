import { buildMoveChanges } from '@daystone/domain/partnerMapChanges';
import { useLayoutEffect } from 'react';
import { ActionSheet } from '../../components/common/ActionSheet';
import { FloatingButton } from '../../components/common/FloatingButton';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { promptForCategory, showAddMenu } from '../../components/partnerMap/mapAddMenu';
import { MapCanvas } from '../../components/partnerMap/MapCanvas';
import { MapNameSheet } from '../../components/partnerMap/MapNameSheet';
import { showNodeMenu, toggleCollapsed } from '../../components/partnerMap/mapNodeMenu';
import { MapOutline } from '../../components/partnerMap/MapOutline';
import { MapStarters } from '../../components/partnerMap/MapStarters';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useMapEditor } from '../../hooks/useMapEditor';
import { useMapTree } from '../../hooks/useMapTree';
import { useServices } from '../../hooks/useServices';

const TITLE = 'Partner Map';

function MapContent({ roots, editor }) {
  const { haptics } = useServices();
  const [isOutline, setIsOutline] = useLocalValue('partnerMap/isOutline', false);

  function selectNode(node) {
    haptics.playSelection();
    showNodeMenu(editor, node);
  }

  const viewButton = (
    <IconButton
      label={isOutline ? 'Show as a map' : 'Show as an outline'}
      icon={isOutline ? 'git-network-outline' : 'list'}
      color="accentText"
      onPress={() => setIsOutline(!isOutline)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={TITLE} action={viewButton} />}
      floatingButton={<FloatingButton label="Add" onPress={() => showAddMenu(editor)} />}
      isScrollable={false}
    >
      {isOutline ? (
        <MapOutline
          roots={roots}
          onSelect={selectNode}
          onToggle={(node) => toggleCollapsed(editor, node)}
        />
      ) : (
        <MapCanvas
          roots={roots}
          onSelect={selectNode}
          onMove={(node, delta) => editor.commitChanges(buildMoveChanges(node, delta))}
        />
      )}
    </Screen>
  );
}

export function PartnerMapScreen({ navigation }) {
  const roots = useMapTree();
  const { editor, menuProps, namePromptProps } = useMapEditor(roots);

  // From iOS 26 a swipe anywhere goes back by default, which would take every drag to the right.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <>
      {roots.length > 0 ? (
        <MapContent roots={roots} editor={editor} />
      ) : (
        <Screen header={<ScreenHeader title={TITLE} />}>
          <MapStarters onStartBlank={() => promptForCategory(editor, null)} />
        </Screen>
      )}
      <ActionSheet {...menuProps} />
      <MapNameSheet {...namePromptProps} />
    </>
  );
}
