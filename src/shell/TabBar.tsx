import { memo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { groupKeys } from '@/components/groupKeys';
import { Icon } from '@/components/Icon';
import { useSheets } from '@/components/sheets/SheetHost';
import { Text } from '@/components/Text';
import { BottomBar } from '@/components/toast/BottomBar';
import {
  CRAMPED_TEXT_SCALE,
  layout,
  radius,
  size,
  space,
  stroke,
  themedStyles,
  wordWidth,
} from '@/styles';

import { AddMenu } from './AddMenu';
import { TABS } from './tabTable';

/** What "+" and the bar's edges take of its width. */
const BESIDE_TABS = size.touch + space.xs + 2 * space.sm;

/** Tabs are equal if they can be, and else as wide as their names. At worst only the open one is named. */
function fitOf(room: number, fontScale: number): 'equal' | 'byName' | 'oneName' {
  const scale = Math.min(fontScale, CRAMPED_TEXT_SCALE);
  const widths = TABS.map(({ title }) => wordWidth(title, 'tab', scale));
  if ((Math.max(...widths) + space.xs) * TABS.length <= room) return 'equal';
  return widths.reduce((sum, each) => sum + each) <= room ? 'byName' : 'oneName';
}

interface Props {
  index: number;
  onSelect: (index: number) => void;
}

export const TabBar = memo(function TabBar({ index, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const sheets = useSheets();
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const fit = fitOf(Math.min(width, size.content) - BESIDE_TABS, fontScale);
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <BottomBar style={[layout.content, layout.row, styles.inner]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ key, title, iconName }, position) => {
            const selected = position === index;
            const color = selected ? 'accent' : 'muted';
            return (
              <Pressable
                key={key}
                role="tab"
                aria-label={title}
                aria-selected={selected}
                onPress={() => onSelect(position)}
                {...groupKeys(() => onSelect(position), 'choose')}
                style={[styles.tab, fit === 'equal' && layout.fill]}
              >
                {({ pressed }) => (
                  <>
                    <View
                      style={[
                        styles.pill,
                        fit !== 'equal' && styles.narrow,
                        selected && styles.selected,
                        pressed && styles.pressed,
                      ]}
                    >
                      <Icon name={iconName} color={color} />
                    </View>
                    {(selected || fit !== 'oneName') && (
                      <Text preset="tab" color={color} maxFontSizeMultiplier={CRAMPED_TEXT_SCALE}>
                        {title}
                      </Text>
                    )}
                  </>
                )}
              </Pressable>
            );
          })}
        </View>
        <Button
          label="Add"
          icon="add"
          iconOnly
          onPress={() => sheets.open((close) => <AddMenu onClose={close} />)}
        />
      </BottomBar>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: stroke.thin,
    borderTopColor: colors.divider,
  },
  inner: { paddingLeft: space.xs, paddingRight: space.sm },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, minHeight: size.tabBar, alignItems: 'center', justifyContent: 'center' },
  pill: { paddingVertical: space.xs, paddingHorizontal: space.lg, borderRadius: radius.round },
  narrow: { paddingHorizontal: space.sm + stroke.medium },
  selected: { backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.pressed },
}));
