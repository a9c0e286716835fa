"""Every seamless material, in the order of the manifest."""

from pelmet_library.catalogue.fabrics import FABRICS
from pelmet_library.catalogue.hard_finishes import HARD_FINISHES
from pelmet_library.catalogue.sheers import SHEERS
from pelmet_library.catalogue.wall_coverings import WALL_COVERINGS

MATERIALS_BY_SLUG = {
    item.listing.slug: item for item in [*FABRICS, *SHEERS, *WALL_COVERINGS, *HARD_FINISHES]
}
