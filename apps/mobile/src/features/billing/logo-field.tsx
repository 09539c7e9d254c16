import { editBusinessProfile } from '@focus/client';
import type { Workspace } from '@focus/domain';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { Image, View } from 'react-native';

import { useAdapters } from '../../data/app-context';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { HStack } from '../../ui/layout';
import { makeStyles } from '../../ui/theme';
import { showUndoToast } from '../../ui/toasts';
import { palettes, radius, space } from '../../ui/tokens';

/** Saves as soon as a picture is picked. */
export function LogoField({ workspace: { id, logo } }: { workspace: Workspace }) {
  const styles = useStyles();
  const { pickLogo } = useAdapters().billing;
  const edit = useAction(editBusinessProfile);

  const choose = useAction(async (device) => {
    const picked = await pickLogo();
    if (picked) await editBusinessProfile(device, id, { logo: picked });
  });

  async function remove() {
    if (await edit(id, { logo: null })) showUndoToast('Logo removed', () => edit(id, { logo }));
  }

  return (
    <Field label="Logo">
      {logo ? (
        <HStack gap="sm" wrap>
          <View style={styles.paper}>
            <Image
              alt="Your logo"
              source={{ uri: logo }}
              resizeMode="contain"
              style={styles.logo}
            />
          </View>
          <Button
            label="Change"
            spokenLabel="Change logo"
            variant="neutral"
            small
            onPress={choose}
          />
          <Button
            label="Remove"
            spokenLabel="Remove logo"
            variant="danger"
            small
            onPress={remove}
          />
        </HStack>
      ) : (
        <HStack>
          <Button label="Add logo" icon={ImagePlus} variant="neutral" small onPress={choose} />
        </HStack>
      )}
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  // White in both schemes, as the invoice is.
  paper: {
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: palettes.light.surface,
  },
  logo: { width: 104, height: 56 },
}));
