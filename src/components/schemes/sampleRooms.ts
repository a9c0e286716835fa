import archedWindow from '../../assets/sample-rooms/arched-window.jpg';
import bedroom from '../../assets/sample-rooms/bedroom.jpg';
import livingRoom from '../../assets/sample-rooms/living-room.jpg';
import placements from '../../assets/sample-rooms/sampleRooms.json';

const PHOTO_BY_ROOM_ID = {
  'living-room': livingRoom,
  bedroom,
  'arched-window': archedWindow,
};

export type SampleRoom = (typeof placements)[number] & {
  id: keyof typeof PHOTO_BY_ROOM_ID;
  photo: BundledAsset;
};

export const SAMPLE_ROOMS: SampleRoom[] = placements.map(placement => {
  const id = placement.id as SampleRoom['id'];
  return { ...placement, id, photo: PHOTO_BY_ROOM_ID[id] };
});
