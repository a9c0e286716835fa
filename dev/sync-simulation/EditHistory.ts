import assert from 'node:assert/strict';
import type { Scheme, SchemeData } from '../../src/domain/records';
import type { RecordStore } from '../../src/services/storage/RecordStore';

// Each scheme edit prepends one unique character to the name, so a name lists the edits it contains.
const FIRST_MARKER_CODE_POINT = 0x4e00;

function getMarkers({ name }: SchemeData): string[] {
  return [...name].filter(
    character => character.charCodeAt(0) >= FIRST_MARKER_CODE_POINT,
  );
}

function containsAllEdits(scheme: Scheme, otherScheme: Scheme): boolean {
  return getMarkers(otherScheme.data).every(marker =>
    scheme.data.name.includes(marker),
  );
}

/** What the simulated users did, and the guarantees that the synced state must meet. */
export class EditHistory {
  readonly livePaymentIds = new Set<string>();
  createdSchemeCount = 0;
  copyCount = 0;
  /** A restore from backup can leave a redundant copy. */
  isServerRestored = false;
  private markerCount = 0;
  private readonly savedMarkers = new Set<string>();
  private readonly deletedMarkers = new Set<string>();

  editScheme(data: SchemeData): SchemeData {
    const marker = String.fromCharCode(
      FIRST_MARKER_CODE_POINT + this.markerCount,
    );
    this.markerCount += 1;
    return { ...data, name: marker + data.name };
  }

  recordSave(scheme: Scheme): void {
    getMarkers(scheme.data).forEach(marker => this.savedMarkers.add(marker));
  }

  /** A deletion discards only the edits that the deleting user could see. */
  recordDeletion(scheme: Scheme): void {
    getMarkers(scheme.data).forEach(marker => this.deletedMarkers.add(marker));
  }

  /** A copy is justified only if each side has an edit that the other lacks. */
  recordCopy(original: Scheme, copy: Scheme): void {
    this.copyCount += 1;
    const isRedundant =
      containsAllEdits(original, copy) || containsAllEdits(copy, original);
    assert(
      this.isServerRestored || !isRedundant,
      `Spurious copy "${copy.data.name}" of "${original.data.name}"`,
    );
  }

  assertGuarantees(recordStore: RecordStore): void {
    const liveSchemes = recordStore.getRecords('scheme');
    const liveMarkers = new Set(
      liveSchemes.flatMap(scheme => getMarkers(scheme.data)),
    );
    for (const marker of this.savedMarkers) {
      assert(
        liveMarkers.has(marker) || this.deletedMarkers.has(marker),
        `Lost scheme edit ${marker}`,
      );
    }

    const schemes = [
      ...liveSchemes,
      ...recordStore.getDeletedRecords('scheme'),
    ];
    assert.equal(
      schemes.length,
      this.createdSchemeCount + this.copyCount,
      'Unexpected scheme count',
    );
    for (const { data } of schemes.filter(scheme =>
      scheme.data.name.endsWith(' (copy)'),
    )) {
      const versions = schemes.filter(
        scheme => scheme.data.createdAt === data.createdAt,
      );
      assert(
        versions.length > 1,
        `"${data.name}" is a copy without an original`,
      );
    }

    const paymentIds = recordStore
      .getRecords('payment')
      .map(payment => payment.id);
    assert.deepEqual(
      paymentIds.sort(),
      [...this.livePaymentIds].sort(),
      'Lost or restored payment',
    );
  }
}
