import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { groupKeys } from '@/components/groupKeys';
import { Icon } from '@/components/Icon';
import { useSheets } from '@/components/sheets/SheetHost';
import { Text } from '@/components/Text';
import { BottomBar } from '@/components/toast/BottomBar';
import { CRAMPED_TEXT_SCALE, layout, radius, size, space, stroke, themedStyles } from '@/styles';

import { AddMenu } from './AddMenu';
import { TABS } from './tabTable';

interface Props {
  index: number;
  onSelect: (index: number) => void;
}

export const TabBar = memo(function TabBar({ index, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const sheets = useSheets();
  const { bottom } = useSafeAreaInsets();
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
                style={styles.tab}
              >
                {({ pressed }) => (
                  <>
                    <View
                      style={[styles.pill, selected && styles.selected, pressed && styles.pressed]}
                    >
                      <Icon name={iconName} color={color} />
                    </View>
                    <Text preset="tab" color={color} maxFontSizeMultiplier={CRAMPED_TEXT_SCALE}>
                      {title}
                    </Text>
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
  inner: { paddingLeft: space.xs },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center', justifyContent: 'center' },
  pill: { paddingVertical: space.xs, paddingHorizontal: space.lg, borderRadius: radius.round },
  selected: { backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.pressed },
}));
