import { IKIGAI_CIRCLE_FIELDS, IKIGAI_FIELDS } from '@daystone/domain/identity';
import { isBlank } from '@daystone/domain/text';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { IKIGAI_CONTENT } from './ikigaiContent';

// Coordinates are in a 100 by 100 view box.
const CIRCLE_RADIUS = 31;
const CENTRE_RADIUS = 12;
const CIRCLE_POSITIONS = {
  love: { cx: 50, cy: 32 },
  goodAt: { cx: 32, cy: 50 },
  paidFor: { cx: 50, cy: 68 },
  worldNeeds: { cx: 68, cy: 50 },
};
const EMPTY_DASH_PATTERN = [1.6, 1.4];
const CENTRE_FONT_RATIO = 0.062;

function getFillOpacity({ isEmpty, isSelected }) {
  if (isSelected) return 0.5;
  return isEmpty ? 0.05 : 0.24;
}

function FieldCircle({ field, isEmpty, isSelected }) {
  const { color } = IKIGAI_CONTENT[field];
  return (
    <Circle
      {...CIRCLE_POSITIONS[field]}
      r={CIRCLE_RADIUS}
      fill={color}
      fillOpacity={getFillOpacity({ isEmpty, isSelected })}
      stroke={color}
      strokeWidth={isSelected ? 0.9 : 0.5}
      strokeDasharray={isEmpty ? EMPTY_DASH_PATTERN : undefined}
    />
  );
}

/** An empty region has a dashed outline. `onSelect` receives the field of a tapped region. */
export function IkigaiDiagram({ ikigai, size, selectedField, onSelect }) {
  const { colors } = useTheme();
  const isCentreEmpty = isBlank(ikigai.centre);
  const centreLabelStyle = {
    fontFamily: fonts.serifStrong,
    fontSize: size * CENTRE_FONT_RATIO,
    lineHeight: 22,
    color: isCentreEmpty ? colors.textMuted : colors.accent,
  };

  return (
    <View style={[styles.diagram, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
        {IKIGAI_CIRCLE_FIELDS.map((field) => (
          <FieldCircle
            key={field}
            field={field}
            isEmpty={isBlank(ikigai[field])}
            isSelected={field === selectedField}
          />
        ))}
        <Circle
          cx={50}
          cy={50}
          r={CENTRE_RADIUS}
          fill={isCentreEmpty ? colors.surface : colors.ink}
          stroke={isCentreEmpty ? colors.controlOutline : colors.accent}
          strokeWidth={0.6}
          strokeDasharray={isCentreEmpty ? EMPTY_DASH_PATTERN : undefined}
        />
      </Svg>
      {IKIGAI_FIELDS.map((field) => (
        <Touchable
          key={field}
          label={`${IKIGAI_CONTENT[field].title}, ${isBlank(ikigai[field]) ? 'empty' : 'answered'}`}
          aria-selected={field === selectedField}
          onPress={() => onSelect(field)}
          style={[styles.region, styles[field]]}
        >
          <Text
            variant="captionStrong"
            align="center"
            allowFontScaling={false}
            style={field === 'centre' ? centreLabelStyle : styles.label}
          >
            {IKIGAI_CONTENT[field].diagramLabel}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: 'center' },
  region: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  // The padding centres each label in the part of its circle that no other circle covers.
  love: { top: 0, left: '25%', width: '50%', height: '34%', paddingBottom: '9%' },
  paidFor: { bottom: 0, left: '25%', width: '50%', height: '34%', paddingTop: '9%' },
  goodAt: { left: 0, top: '28%', width: '36%', height: '44%', paddingRight: '12%' },
  worldNeeds: { right: 0, top: '28%', width: '36%', height: '44%', paddingLeft: '12%' },
  centre: { left: '36%', top: '36%', width: '28%', height: '28%' },
  label: { fontSize: 11, lineHeight: 14 },
});
