import { useState, type ReactElement } from 'react';

import { convertLayersToLines } from '../../domain/orders/convertLayersToLines';
import {
  linkLibraryItems,
  listLibraryItems,
} from '../../domain/orders/libraryItems';
import {
  listOrderDestinations,
  type OrderDestination,
} from '../../domain/orders/orderDestinations';
import { sortOrdersByNewest } from '../../domain/orders/orderList';
import type { ProductSnapshot, Scheme } from '../../domain/records';
import { selectRoomOptions } from '../../domain/schemes/options';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useSettings } from '../../hooks/useSettings';
import { findCustomer } from '../../services/customers/findCustomer';
import { getOrderStatus } from '../../services/orders/orderRecords';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { useSaveFeedback } from '../design-system';
import { LibraryPricesSheet } from './LibraryPricesSheet';
import { OrderDestinationSheet } from './OrderDestinationSheet';
import {
  useSaveSchemeSpace,
  type SchemeOrderRequest,
} from './useSaveSchemeSpace';

type SavedScheme = Pick<Scheme, 'id' | 'data'>;

interface SchemeToOrderOptions {
  /** Records the customer picked for a scheme that had none. The default writes the stored scheme. */
  assignCustomer?: (customerId: string) => Promise<unknown>;
  /** A client is looking at the screen, so the customer picker lists nobody until a name is typed. */
  isClientFacing?: boolean;
}

interface SchemeToOrderFlow {
  /** Asks for whatever is missing, puts the scheme in an order and opens that order. */
  orderScheme: (scheme: SavedScheme) => void;
  /** The scheme's picture is being drawn and the order saved. */
  isOrdering: boolean;
  /** The calling screen renders this. */
  sheets: ReactElement;
}

/** The "To order" flow: customer, library prices, destination. A step that has nothing to ask is skipped. */
export function useSchemeToOrder({
  assignCustomer,
  isClientFacing,
}: SchemeToOrderOptions = {}): SchemeToOrderFlow {
  const settings = useSettings();
  const { recordStore } = useAccountServices();
  const runSave = useSaveFeedback();
  const { saveSchemeSpace, isSaving } = useSaveSchemeSpace();
  const [customerStep, setCustomerStep] = useState<SavedScheme | null>(null);
  const [pricesStep, setPricesStep] = useState<
    (SchemeOrderRequest & { items: ProductSnapshot[] }) | null
  >(null);
  const [destinationStep, setDestinationStep] = useState<
    (SchemeOrderRequest & { destinations: OrderDestination[] }) | null
  >(null);

  function listRoomOptions(scheme: SavedScheme): Scheme[] {
    const schemes = [
      ...recordStore.getRecords('scheme'),
      ...recordStore.getDeletedRecords('scheme'),
    ];
    return selectRoomOptions(scheme.data, schemes, id =>
      recordStore.getRecord('scheme', id),
    );
  }

  function listDestinations({
    roomOptions,
    customerId,
  }: SchemeOrderRequest): OrderDestination[] {
    const orders = sortOrdersByNewest(
      recordStore.getChildRecords('order', customerId),
    )
      .filter(order => !order.isReadOnly)
      .map(order => ({
        order,
        status: getOrderStatus(recordStore, order.id),
      }));
    return listOrderDestinations({
      orders,
      roomSchemeIds: roomOptions.map(({ id }) => id),
    });
  }

  function orderForCustomer(scheme: SavedScheme, customerId: string): void {
    const lines = linkLibraryItems(
      convertLayersToLines({ layers: scheme.data.layers, settings }),
      recordStore.getRecords('product'),
    );
    const request = {
      scheme,
      roomOptions: listRoomOptions(scheme),
      customerId,
      lines,
    };
    const items = listLibraryItems(lines);
    const destinations = listDestinations(request);
    if (items.length > 0) {
      setPricesStep({ ...request, items });
    } else if (destinations.length > 0) {
      setDestinationStep({ ...request, destinations });
    } else {
      saveSchemeSpace(request, null);
    }
  }

  async function selectCustomer(
    scheme: SavedScheme,
    customerId: string,
  ): Promise<void> {
    const isSaved = await runSave(() =>
      assignCustomer
        ? assignCustomer(customerId)
        : recordStore.updateRecord('scheme', scheme.id, { customerId }),
    );
    if (isSaved) {
      orderForCustomer(scheme, customerId);
    }
  }

  function orderScheme(scheme: SavedScheme): void {
    const customer = findCustomer(recordStore, scheme.data.customerId);
    if (customer) {
      orderForCustomer(scheme, customer.id);
    } else {
      setCustomerStep(scheme);
    }
  }

  const sheets = (
    <>
      <CustomerPickerSheet
        isVisible={customerStep !== null}
        isQueryRequired={isClientFacing}
        onSelect={customerId =>
          customerStep && selectCustomer(customerStep, customerId)
        }
        onClose={() => setCustomerStep(null)}
      />
      <LibraryPricesSheet
        items={pricesStep?.items ?? []}
        onSaved={() =>
          pricesStep &&
          orderForCustomer(pricesStep.scheme, pricesStep.customerId)
        }
        onClose={() => setPricesStep(null)}
      />
      <OrderDestinationSheet
        destinations={destinationStep?.destinations ?? []}
        onSelect={destination =>
          destinationStep && saveSchemeSpace(destinationStep, destination)
        }
        onClose={() => setDestinationStep(null)}
      />
    </>
  );
  return { orderScheme, isOrdering: isSaving, sheets };
}
