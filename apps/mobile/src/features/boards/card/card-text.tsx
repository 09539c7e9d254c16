import { editCard } from '@focus/client';
import { Note, problemWith, Title, type Card } from '@focus/domain';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../../data/use-action';
import { useDiscardGuard } from '../../../ui/discard-guard';
import { space } from '../../../ui/tokens';
import { useSavedText } from '../../../ui/use-saved-text';
import { BareInput, WRAPPING_LINE } from '../bare-input';

/** The title and description, which save as they are typed. */
export function CardText({ card }: { card: Card }) {
  const edit = useAction(editCard);
  const title = useSavedText({
    stored: card.title,
    problemWith: (text) => problemWith(Title, text.trim()),
    save: (text) => edit(card.id, { title: text }),
  });
  const description = useSavedText({
    stored: card.description,
    problemWith: (text) => problemWith(Note, text),
    save: (text) => edit(card.id, { description: text }),
  });
  const { question } = useDiscardGuard((title.error ?? description.error) !== undefined);

  return (
    <View style={styles.text}>
      <BareInput label="Title" placeholder="Title" variant="title" {...WRAPPING_LINE} {...title} />
      <BareInput
        label="Description"
        placeholder="Add a description"
        color="textSecondary"
        multiline
        style={styles.description}
        {...description}
      />
      {question}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.xs, marginBottom: -space.md },
  description: { marginTop: -space.md },
});
