import { buildCustomerData } from '../../src/testing/factories/customer';
import { buildPaymentData } from '../../src/testing/factories/order';
import { buildSchemeData } from '../../src/testing/factories/scheme';
import type { Stores } from '../../src/testing/openStores';
import type { EditHistory } from './EditHistory';
import type { SeededRandom } from './SeededRandom';

const PAYMENT_DELETION_PERCENTAGE = 40;
const CUSTOMER_DELETION_PERCENTAGE = 20;

interface ActionContext extends Stores {
  history: EditHistory;
  random: SeededRandom;
}

async function createScheme({
  recordStore,
  history,
}: ActionContext): Promise<void> {
  const createdAt = new Date(history.createdSchemeCount).toISOString();
  const data = history.editScheme(buildSchemeData({ name: '', createdAt }));
  history.recordSave(await recordStore.createRecord('scheme', data));
  history.createdSchemeCount += 1;
}

async function editScheme(context: ActionContext): Promise<void> {
  const { recordStore, history, random } = context;
  const scheme = random.drawItem(recordStore.getRecords('scheme'));
  if (scheme) {
    history.recordSave(
      await recordStore.updateRecord(
        'scheme',
        scheme.id,
        history.editScheme(scheme.data),
      ),
    );
  } else {
    await createScheme(context);
  }
}

async function replaceThumbnail({
  recordStore,
  random,
}: ActionContext): Promise<void> {
  const scheme = random.drawItem(recordStore.getRecords('scheme'));
  if (scheme) {
    const thumbKey = `${String(random.drawInteger(10)).repeat(64)}.jpg`;
    await recordStore.updateRecord('scheme', scheme.id, { thumbKey });
  }
}

async function deleteScheme({
  recordStore,
  history,
  random,
}: ActionContext): Promise<void> {
  const scheme = random.drawItem(recordStore.getRecords('scheme'));
  if (scheme) {
    await recordStore.deleteRecord('scheme', scheme.id);
    history.recordDeletion(scheme);
  }
}

/** Opens a scheme and autosaves an edit or, if the device has a draft, saves it. */
async function advanceEditor({
  recordStore,
  draftStore,
  history,
  random,
}: ActionContext): Promise<void> {
  const [draft] = draftStore.getDrafts();
  const scheme = random.drawItem(recordStore.getRecords('scheme'));
  if (draft) {
    const savedScheme = await draftStore.commitDraft(draft);
    history.recordSave({ ...savedScheme, data: draft.data });
    if (savedScheme.id !== draft.schemeId) {
      history.recordCopy(
        recordStore.requireRecord('scheme', draft.schemeId),
        savedScheme,
      );
    }
  } else if (scheme) {
    await draftStore.saveDraft({
      schemeId: scheme.id,
      data: history.editScheme(scheme.data),
      loadedData: scheme.data,
    });
  }
}

async function changePayments({
  recordStore,
  history,
  random,
}: ActionContext): Promise<void> {
  const payment = random.drawItem(recordStore.getRecords('payment'));
  if (payment && random.drawBoolean(PAYMENT_DELETION_PERCENTAGE)) {
    await recordStore.deleteRecord('payment', payment.id);
    history.livePaymentIds.delete(payment.id);
  } else {
    const { id } = await recordStore.createRecord(
      'payment',
      buildPaymentData(),
    );
    history.livePaymentIds.add(id);
  }
}

async function changeCustomer({
  recordStore,
  random,
}: ActionContext): Promise<void> {
  const customer = random.drawItem(recordStore.getRecords('customer'));
  if (!customer) {
    await recordStore.createRecord('customer', buildCustomerData());
  } else if (random.drawBoolean(CUSTOMER_DELETION_PERCENTAGE)) {
    await recordStore.deleteRecord('customer', customer.id);
  } else {
    await recordStore.updateRecord('customer', customer.id, {
      phone: String(random.drawInteger(1_000_000)),
    });
  }
}

/** An action that is listed several times is drawn more often. */
export const USER_ACTIONS = [
  editScheme,
  editScheme,
  editScheme,
  advanceEditor,
  advanceEditor,
  advanceEditor,
  replaceThumbnail,
  deleteScheme,
  changePayments,
  changePayments,
  changeCustomer,
  changeCustomer,
];
