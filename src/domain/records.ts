import type { components } from './generated/api';

type Schemas = components['schemas'];

/** An exact decimal such as "120.00". Arithmetic on it uses big.js. */
export type DecimalString = string;
/** A calendar date, YYYY-MM-DD, that does not shift with the time zone. */
export type CalendarDate = string;
/** An image file's SHA-256 digest plus its extension. */
export type MediaKey = string;

export type ProductData = Schemas['ProductData'];
export type SchemeData = Schemas['SchemeData'];
export type CustomerData = Schemas['CustomerData'];
export type FollowUpData = Schemas['FollowUpData'];
export type OrderData = Schemas['OrderData'];
export type OrderStatusData = Schemas['OrderStatusData'];
export type PaymentData = Schemas['PaymentData'];
export type SettingsData = Schemas['SettingsData'];

export interface RecordDataByType {
  product: ProductData;
  scheme: SchemeData;
  customer: CustomerData;
  followUp: FollowUpData;
  order: OrderData;
  orderStatus: OrderStatusData;
  payment: PaymentData;
  settings: SettingsData;
}

export type RecordType = keyof RecordDataByType;

/** A record as screens read it from the record store. */
export interface LocalRecord<Type extends RecordType> {
  type: Type;
  id: string;
  updatedAt: string;
  deleted: boolean;
  /** The server has not accepted the latest local save. */
  isPending: boolean;
  /** `data` holds an enum value that this version of the app does not know. */
  isReadOnly: boolean;
  data: RecordDataByType[Type];
}

export type Product = LocalRecord<'product'>;
export type Scheme = LocalRecord<'scheme'>;
export type Customer = LocalRecord<'customer'>;
export type FollowUp = LocalRecord<'followUp'>;
export type Order = LocalRecord<'order'>;
export type Payment = LocalRecord<'payment'>;

export type ProductCategory = ProductData['category'];
export type Unit = ProductData['unit'];
export type ProductSnapshot = Schemas['ProductSnapshot'];
export type CustomerType = CustomerData['type'];
export type OrderStatus = OrderStatusData['status'];

export type Layer = SchemeData['layers'][number];
export type LayerKind = Layer['kind'];
export type PhotoPoint = Schemas['PhotoPoint'];
export type MaskStroke = Schemas['MaskStroke'];
export type CurtainLayer = Schemas['CurtainLayer'];
export type CurtainStyle = CurtainLayer['templateId'];
export type WallLayer = Schemas['WallLayer'];
export type PanelLayer = Schemas['PanelLayer'];
export type HardFinishLayer = Schemas['HardFinishLayer'];
export type SurfaceLayer = WallLayer | PanelLayer | HardFinishLayer;
export type FurnitureLayer = Schemas['FurnitureLayer'];

export type Space = Schemas['Space'];
export type CurtainLine = Schemas['CurtainLine'];
export type CurtainPart = Schemas['CurtainPart'];
export type WallLine = Schemas['WallLine'];
export type ItemLine = Schemas['ItemLine'];
export type Charge = Schemas['Charge'];
export type LineCharge = Schemas['LineCharge'];
export type Allowances = Schemas['Allowances'];
export type LibraryItem = Schemas['LibraryItem'];
