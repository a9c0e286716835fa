import { act } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../../testing/renderWithProviders';
import { SAMPLE_ROOMS } from '../sampleRooms';
import { useRoomImport } from '../useRoomImport';

it('ignores a second tap while a sample room is being imported', async () => {
  const { result, platform } = await renderHookWithProviders(() =>
    useRoomImport(jest.fn()),
  );
  const readAssetBytes = jest
    .spyOn(platform.files, 'readAssetBytes')
    .mockReturnValue(new Promise(() => {}));
  const tapSampleRoom = () =>
    act(() => {
      result.current.chooseSampleRoom(SAMPLE_ROOMS[0]);
    });

  await tapSampleRoom();
  await tapSampleRoom();

  expect(readAssetBytes).toHaveBeenCalledTimes(1);
});
