import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useEditorLayout } from '../useEditorLayout';

it('keeps part of the photo between the top bar and the sheet when the keyboard is open', async () => {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  const { result } = await renderHook(() =>
    useEditorLayout({ isSheetOpen: true, isLayersPanelOpen: false }),
  );

  await act(() => result.current.setEditorHeight(508));
  await act(() =>
    result.current.sheetLayout.onSizeChange({
      height: result.current.sheetLayout.maxHeight,
      isCollapsed: false,
    }),
  );

  expect(result.current.sheetLayout).toMatchObject({
    isKeyboardOpen: true,
    maxHeight: 284,
  });
  expect(result.current.visibleArea).toEqual({
    x: 0,
    y: 64,
    width: 390,
    height: 156,
  });
});
