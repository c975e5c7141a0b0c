import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import {
  NestedReorderableList,
  reorderItems,
} from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';
import { MenuRow, Panel, ListHeading, ThemedText } from '../../components/ui';
import {
  FAVORITE_LIMITS,
  favoritesReordered,
} from '../../store/records/favorites';
import { FavoriteRow } from './FavoriteRow';

const DRAG_THRESHOLD = 6;

/** `targets` are the favourite teams or competitions, in the user's order. */
export function FavoriteList({ targetType, targets, onAdd }) {
  const { t } = useTranslation('favorites');
  const dispatch = useDispatch();
  // Only a vertical pan drags, which leaves the horizontal one to swipe-to-remove.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    [],
  );

  const moveTarget = ({ from, to }) => {
    if (to >= 0 && to < targets.length) {
      const targetIds = reorderItems(targets, from, to).map(
        target => target.id,
      );
      dispatch(favoritesReordered({ targetType, targetIds }));
    }
  };
  const renderRow = ({ item, index }) => (
    <FavoriteRow
      targetType={targetType}
      target={item}
      onMove={offset => moveTarget({ from: index, to: index + offset })}
    />
  );
  const usage = (
    <ThemedText
      variant="detail"
      color="textSubdued"
    >{`${targets.length} / ${FAVORITE_LIMITS[targetType]}`}</ThemedText>
  );

  return (
    <>
      <ListHeading title={t(`titles.${targetType}`)} trailing={usage} />
      <Panel>
        <NestedReorderableList
          data={targets}
          keyExtractor={target => target.id}
          renderItem={renderRow}
          onReorder={moveTarget}
          panGesture={panGesture}
          scrollEnabled={false}
        />
        <MenuRow
          icon="plus-circle-outline"
          color="accent"
          title={t(`add.${targetType}`)}
          onPress={onAdd}
        />
      </Panel>
    </>
  );
}
