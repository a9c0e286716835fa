import account from './account.json';
import auth from './auth.json';
import camera from './camera.json';
import common from './common.json';
import curtain from './curtain.json';
import customers from './customers.json';
import design from './design.json';
import editor from './editor.json';
import furniture from './furniture.json';
import library from './library.json';
import mask from './mask.json';
import media from './media.json';
import orders from './orders.json';
import photos from './photos.json';
import pricing from './pricing.json';
import products from './products.json';
import quote from './quote.json';
import recovery from './recovery.json';
import schemes from './schemes.json';
import settings from './settings.json';
import surface from './surface.json';
import sync from './sync.json';

export default {
  account,
  auth,
  camera,
  common,
  curtain,
  customers,
  design,
  editor,
  furniture,
  library,
  mask,
  media,
  orders,
  photos,
  pricing,
  products,
  quote,
  recovery,
  schemes,
  settings,
  surface,
  sync,
};
