import { boardTags, editCardList } from '@focus/client';
import { type Card, CardTags, problemWith, withItem, withTag } from '@focus/domain';
import { useState } from 'react';

import { useAction } from '../../../data/use-action';
import { useQuery } from '../../../data/use-query';
import { Button } from '../../../ui/button';
import { FormSheet } from '../../../ui/discard-guard';
import { HStack } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { KEEPS_KEYBOARD } from '../bare-input';
import { CheckChip } from '../chip';

const MOST_SUGGESTED = 12;

export function TagSheet({ card, onClose }: { card: Card; onClose: () => void }) {
  const known = useQuery(boardTags(card.boardId)) ?? [];
  const [text, setText] = useState('');
  const editTags = useAction((device, edit: (tags: string[]) => string[]) =>
    editCardList(device, card.id, 'tags', edit),
  );

  const typed = text.trim();
  const error = typed ? problemWith(CardTags, withTag(card.tags, typed, known)) : undefined;
  const suggested = known
    .filter((tag) => !card.tags.includes(tag) && tag.toLowerCase().includes(typed.toLowerCase()))
    .slice(0, MOST_SUGGESTED);

  async function add(tag: string): Promise<boolean> {
    const isAdded = await editTags((tags) => withTag(tags, tag, known));
    if (isAdded) setText('');
    return isAdded;
  }

  /** Resolves to whether nothing is left unsaved. */
  const addTyped = async () => typed === '' || (error === undefined && (await add(typed)));

  return (
    <FormSheet
      title="Tags"
      isDirty={typed !== ''}
      onClose={onClose}
      footer={<Button label="Done" onPress={async () => (await addTyped()) && onClose()} />}
    >
      <TextField
        label="Add a tag"
        value={text}
        error={error}
        autoCorrect={false}
        {...KEEPS_KEYBOARD}
        onChangeText={setText}
        onSubmitEditing={() => void addTyped()}
      />
      <HStack wrap gap="sm">
        {[...card.tags, ...suggested].map((tag) => (
          <CheckChip
            key={tag}
            label={tag}
            checked={card.tags.includes(tag)}
            onChange={(checked) =>
              checked ? add(tag) : editTags((tags) => withItem(tags, tag, false))
            }
          />
        ))}
      </HStack>
    </FormSheet>
  );
}
