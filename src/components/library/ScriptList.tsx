import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { usePreferences } from '../../hooks/usePreferences';
import type { LibraryItem } from '../../types/library';
import { isPartlyRead } from '../../utils/scrollOffset';
import { EntranceView } from '../ui';
import ScriptCard from './ScriptCard';
import type { ScriptCommandHandler } from './scriptCommands';

interface Props {
  items: LibraryItem[];
  /** Identifies the sort order or query; a change scrolls to the top. */
  orderKey: string;
  header: ReactElement;
  onCommand: ScriptCommandHandler;
  onEndReached: () => void;
}

/** FlashList's default would keep the old first card in view and hide a new one above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

export default function ScriptList({
  items,
  orderKey,
  header,
  onCommand,
  onEndReached,
}: Props) {
  const { lastScriptId } = usePreferences().overlay;
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const isFirstScreenfulRef = useRef(true);

  // A new first card is the script that the user has just added or changed.
  const firstItemId = items[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [orderKey, firstItemId]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<LibraryItem>) => (
      <EntranceView
        isAnimated={isFirstScreenfulRef.current}
        staggerIndex={isFirstScreenfulRef.current ? index : 0}
        style={styles.item}
      >
        <ScriptCard
          script={item}
          isResumable={item.id === lastScriptId && isPartlyRead(item)}
          onCommand={onCommand}
        />
      </EntranceView>
    ),
    [lastScriptId, onCommand],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onLoad={() => {
        isFirstScreenfulRef.current = false;
      }}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.addButton + spacing.xxl,
  },
  item: { paddingBottom: spacing.sm },
});
