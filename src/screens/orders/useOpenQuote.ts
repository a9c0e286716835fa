import { useNavigation } from '@react-navigation/native';

import { useOrderEditor } from './OrderEditorContext';

/** Returns a function that saves the size being typed, then opens the quote on its own screen. */
export function useOpenQuote(): () => Promise<void> {
  const navigation = useNavigation();
  const { summary, commitPreview } = useOrderEditor();
  return async () => {
    if (await commitPreview()) {
      navigation.navigate('Quote', { orderId: summary.id });
    }
  };
}
