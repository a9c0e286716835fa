import lookLinenAndVoile from './look_linen_and_voile.jpg';
import lookVelvetSwag from './look_velvet_swag.jpg';
import lookMidnightGarden from './look_midnight_garden.jpg';
import lookHotelBorder from './look_hotel_border.jpg';
import lookRustVelvet from './look_rust_velvet.jpg';
import lookTickingBlind from './look_ticking_blind.jpg';
import lookCountryCheck from './look_country_check.jpg';
import lookCottageFloral from './look_cottage_floral.jpg';
import lookSummerVoile from './look_summer_voile.jpg';
import lookChampagneSilk from './look_champagne_silk.jpg';
import stylePinchPleat from './style_pinch_pleat.jpg';
import stylePencilPleat from './style_pencil_pleat.jpg';
import styleEyelet from './style_eyelet.jpg';
import styleWave from './style_wave.jpg';
import styleRoman from './style_roman.jpg';
import hangingPair from './hanging_pair.jpg';
import hangingTiedPair from './hanging_tied_pair.jpg';
import hangingLeft from './hanging_left.jpg';
import hangingRight from './hanging_right.jpg';
import hangingTiedLeft from './hanging_tied_left.jpg';
import hangingTiedRight from './hanging_tied_right.jpg';
import railIron from './rail_iron.jpg';
import railBrass from './rail_brass.jpg';
import railSteel from './rail_steel.jpg';
import railTrack from './rail_track.jpg';
import valanceNone from './valance_none.jpg';
import valanceGathered from './valance_gathered.jpg';
import valanceSwag from './valance_swag.jpg';
import joinPlain from './join_plain.jpg';
import joinBorder from './join_border.jpg';
import joinHemBand from './join_hem_band.jpg';
import joinBorderAndHem from './join_border_and_hem.jpg';
import joinTopBand from './join_top_band.jpg';
import joinBothEdges from './join_both_edges.jpg';
import joinStripes from './join_stripes.jpg';
import shapeRectangle from './shape_rectangle.jpg';
import shapeArch from './shape_arch.jpg';
import shapeGable from './shape_gable.jpg';
import shapeSlopeUp from './shape_slope_up.jpg';
import shapeSlopeDown from './shape_slope_down.jpg';
import shapeTriangle from './shape_triangle.jpg';
import bayLeft from './bay_left.jpg';
import bayRight from './bay_right.jpg';

/** The app's renderer draws these: `npm run generate:curtain-pictures -- thumbnails`. */
export const CURTAIN_THUMBNAILS = {
  look: {
    linenAndVoile: lookLinenAndVoile,
    velvetSwag: lookVelvetSwag,
    midnightGarden: lookMidnightGarden,
    hotelBorder: lookHotelBorder,
    rustVelvet: lookRustVelvet,
    tickingBlind: lookTickingBlind,
    countryCheck: lookCountryCheck,
    cottageFloral: lookCottageFloral,
    summerVoile: lookSummerVoile,
    champagneSilk: lookChampagneSilk,
  },
  style: {
    pinchPleat: stylePinchPleat,
    pencilPleat: stylePencilPleat,
    eyelet: styleEyelet,
    wave: styleWave,
    roman: styleRoman,
  },
  hanging: {
    pair: hangingPair,
    tiedPair: hangingTiedPair,
    left: hangingLeft,
    right: hangingRight,
    tiedLeft: hangingTiedLeft,
    tiedRight: hangingTiedRight,
  },
  rail: {
    iron: railIron,
    brass: railBrass,
    steel: railSteel,
    track: railTrack,
  },
  valance: {
    none: valanceNone,
    gathered: valanceGathered,
    swag: valanceSwag,
  },
  join: {
    plain: joinPlain,
    border: joinBorder,
    hemBand: joinHemBand,
    borderAndHem: joinBorderAndHem,
    topBand: joinTopBand,
    bothEdges: joinBothEdges,
    stripes: joinStripes,
  },
  shape: {
    rectangle: shapeRectangle,
    arch: shapeArch,
    gable: shapeGable,
    slopeUp: shapeSlopeUp,
    slopeDown: shapeSlopeDown,
    triangle: shapeTriangle,
  },
  bay: {
    left: bayLeft,
    right: bayRight,
  },
};
