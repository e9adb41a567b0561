from dataclasses import dataclass
from io import BytesIO

from dev.photos import PHOTO_PATHS
from dev.seed.access_plans import AccessPlan
from limni.media.storage import store_image
from limni.sites.models import SiteKind

ACCESS_PLAN_VARIANT_COUNT = 3


@dataclass(frozen=True)
class SampleImageKeys:
    photos: dict[str, str]
    access_plans: dict[SiteKind, list[str]]


def store_sample_images() -> SampleImageKeys:
    return SampleImageKeys(
        photos={
            name: store_image(BytesIO(path.read_bytes())) for name, path in PHOTO_PATHS.items()
        },
        access_plans={
            kind: [_store_access_plan(kind, index) for index in range(ACCESS_PLAN_VARIANT_COUNT)]
            for kind in SiteKind
        },
    )


def _store_access_plan(kind: SiteKind, variant: int) -> str:
    image = AccessPlan(is_lake=kind is SiteKind.LAKE, variant=variant).render_image()
    stream = BytesIO()
    image.save(stream, "PNG", compress_level=0)
    stream.seek(0)
    return store_image(stream)
