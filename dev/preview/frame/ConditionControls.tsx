import {
  formatConditionCookie,
  hasCondition,
  type DeviceCondition,
} from '../../stand-ins/deviceConditions';

const CONDITIONS: { condition: DeviceCondition; label: string }[] = [
  { condition: 'offline', label: 'Offline' },
  { condition: 'cameraDenied', label: 'Camera denied' },
  { condition: 'photoLibraryDenied', label: 'Photo library denied' },
  { condition: 'diskFull', label: 'Storage full' },
];

export function ConditionControls() {
  return (
    <section>
      <h2>Conditions</h2>
      {CONDITIONS.map(({ condition, label }) => (
        <label key={condition}>
          {label}
          <input
            type="checkbox"
            defaultChecked={hasCondition(condition)}
            onChange={event => {
              document.cookie = formatConditionCookie(
                condition,
                event.target.checked,
              );
            }}
          />
        </label>
      ))}
    </section>
  );
}
