import { filteredFields, NO_CARD_FILTER } from '@focus/client';
import { counted } from '@focus/domain';
import { router, Stack } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatars } from '../../../ui/avatar';
import { Button, IconButton } from '../../../ui/button';
import { HStack } from '../../../ui/layout';
import { MenuSheet } from '../../../ui/menu-sheet';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { space, TOUCH_TARGET } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useBoardOnScreen } from '../../timer/use-board-on-screen';
import { WithBoard, type OpenBoard } from '../with-board';
import { FilterSheet } from './filter-sheet';
import { Kanban } from './kanban';
import { Shelves } from './shelves';

/** The name stands under the header, where it has the whole width. */
const NO_HEADER_TITLE = { headerTitle: '' };

export const BoardScreen = () => <WithBoard screen={OpenBoardScreen} />;

function OpenBoardScreen({ board, columns, members, isAdmin }: OpenBoard) {
  const [filter, setFilter] = useState(NO_CARD_FILTER);
  const [sheet, setSheet] = useState<'menu' | 'filter'>();
  useBoardOnScreen(board.id);

  const filterCount = filteredFields(filter).length;
  const open = (page: string) => router.push(`/board/${board.id}/${page}`);
  const closeSheet = () => setSheet(undefined);
  const filterButton = { icon: ListFilter, onPress: () => setSheet('filter') };

  return (
    <Screen
      title={board.name}
      scroll={false}
      headerActions={
        <>
          <Touchable
            accessibilityHint="Opens Members"
            onPress={() => open('members')}
            style={styles.people}
          >
            <Avatars people={members} />
          </Touchable>
          <IconButton label="Board menu" icon={Ellipsis} onPress={() => setSheet('menu')} />
        </>
      }
    >
      <Stack.Screen options={NO_HEADER_TITLE} />
      <HStack spread gap="sm" style={styles.heading}>
        <Text role="heading" variant="amount" weight="bold" numberOfLines={1}>
          {board.name}
        </Text>
        {filterCount > 0 ? (
          <Button label={counted(filterCount, 'filter')} variant="soft" small {...filterButton} />
        ) : (
          <IconButton label="Filter cards" {...filterButton} />
        )}
      </HStack>
      <Shelves board={board} />
      <Kanban board={board} columns={columns} isAdmin={isAdmin} members={members} filter={filter} />

      {sheet === 'filter' && (
        <FilterSheet boardId={board.id} filter={filter} onChange={setFilter} onClose={closeSheet} />
      )}
      {sheet === 'menu' && (
        <MenuSheet
          title={board.name}
          onClose={closeSheet}
          items={[
            { label: 'Members', icon: Users, onPress: () => open('members') },
            { label: 'Board settings', icon: Settings, onPress: () => open('settings') },
            { label: 'Trash', icon: Trash, onPress: () => open('trash') },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  people: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  heading: { paddingLeft: space.lg, paddingRight: space.sm },
});
