import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from '../../../components/design-system';
import { useOrderEditor } from '../OrderEditorContext';

interface EditTargetProps
  extends Pick<ViewProps, 'children' | 'style' | 'testID'> {
  onPress: () => void;
}

/** A button that opens an edit, or plain content in a read-only order. */
export function EditTarget({
  onPress,
  ...viewProps
}: EditTargetProps): ReactElement {
  const { isReadOnly } = useOrderEditor();
  return isReadOnly ? (
    <View {...viewProps} />
  ) : (
    <Touchable {...viewProps} onPress={onPress} />
  );
}
