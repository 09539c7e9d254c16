import type { NativeStackHeaderProps } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../ui/button';
import { HStack } from '../ui/layout';
import { Text } from '../ui/text';
import { READABLE_WIDTH, space } from '../ui/tokens';

export const stackHeader = (props: NativeStackHeaderProps) => <Header {...props} />;

/** The navigator's own header spans any window, and lets a long title run under the actions. */
function Header({ options, back, navigation }: NativeStackHeaderProps) {
  const { title = '', headerTitle = title, headerTitleStyle, headerLeft, headerRight } = options;
  const canGoBack = back !== undefined;
  const backButton = canGoBack && (
    <IconButton label="Back" icon={ArrowLeft} onPress={() => navigation.goBack()} />
  );

  // A screen that leaves the header's title out has its own, across the whole window.
  const maxWidth = options.headerTitle === '' ? undefined : READABLE_WIDTH;
  const marginTop = useSafeAreaInsets().top;

  return (
    <HStack gap="sm" style={[styles.header, { maxWidth, marginTop }]}>
      <View>{headerLeft ? headerLeft({ canGoBack }) : backButton}</View>
      <HStack grow style={options.headerTitleAlign === 'center' && styles.centered}>
        {typeof headerTitle === 'function' && headerTitle({ children: title })}
        {typeof headerTitle === 'string' && headerTitle !== '' && (
          <Text role="heading" numberOfLines={1} style={[styles.title, headerTitleStyle]}>
            {headerTitle}
          </Text>
        )}
      </HStack>
      {headerRight?.({ canGoBack })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', minHeight: 64, alignSelf: 'center', paddingLeft: space.sm },
  centered: { justifyContent: 'center' },
  title: { fontSize: 18, lineHeight: 40, fontWeight: '600' },
});
