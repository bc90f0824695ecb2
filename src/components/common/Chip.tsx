import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Extends the chip's height to a full touch target. */
const HIT_SLOP = 4;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows that the chip opens a sheet. */
  hasMenu?: boolean;
  /** Adds a clear button while the chip is selected. */
  onClear?: () => void;
}

export function Chip({ label, onPress, icon, isSelected, hasMenu, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colour = isSelected ? 'primary' : 'text';
  const isClearable = isSelected && onClear !== undefined;
  return (
    <View hitSlop={HIT_SLOP} style={[styles.chip, isSelected && styles.selected]}>
      <Touchable
        aria-selected={isSelected}
        hitSlop={HIT_SLOP}
        onPress={() => onPress()}
        style={[styles.part, isClearable && styles.beforeClear]}
      >
        {icon && <Icon name={icon} size={15} colour={colour} />}
        <AppText variant="label" colour={colour} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && !isClearable && <Icon name="chevron-down" size={15} colour={colour} />}
      </Touchable>
      {isClearable && (
        <Touchable
          aria-label={t('clearFilter', { label })}
          hitSlop={HIT_SLOP}
          onPress={() => onClear()}
          style={styles.part}
        >
          <Icon name="x" size={15} colour={colour} />
        </Touchable>
      )}
    </View>
  );
}

/** Wraps its chips, so that all of them are visible. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

/** Scrolls its chips from one screen edge to the other. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colours.divider,
      backgroundColor: colours.surface,
    },
    selected: { borderColor: colours.primaryContainer, backgroundColor: colours.primaryContainer },
    part: {
      minHeight: 36,
      paddingHorizontal: 12,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    beforeClear: { paddingRight: 0 },
    label: { maxWidth: 220 },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    row: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: -SCREEN_MARGIN,
      marginVertical: -HIT_SLOP,
    },
    rowContent: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: HIT_SLOP, gap: 8 },
  }),
);
