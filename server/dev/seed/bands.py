from itertools import pairwise

from limni.sites.models import ActivityCode, Band, BandRating

# The rating and the label of each band, from the lowest values to the highest.
BAND_TEMPLATES = {
    ActivityCode.CANOE_KAYAK: (
        (BandRating.NOT_PRACTICABLE, "Too low"),
        (BandRating.CAUTION, "Low, shallow riffles"),
        (BandRating.GOOD, "Ideal"),
        (BandRating.CAUTION, "High, strong current"),
        (BandRating.NOT_PRACTICABLE, "Too high"),
    ),
    ActivityCode.FISHING: (
        (BandRating.NOT_PRACTICABLE, "Too low"),
        (BandRating.GOOD, "Easy wading"),
        (BandRating.CAUTION, "High, difficult wading"),
        (BandRating.NOT_PRACTICABLE, "Too high"),
    ),
    ActivityCode.LAUNCH_RAMP: (
        (BandRating.NOT_PRACTICABLE, "Too low, ramp dry"),
        (BandRating.CAUTION, "Low, light boats only"),
        (BandRating.GOOD, "All boats"),
        (BandRating.NOT_PRACTICABLE, "Too high, ramp flooded"),
    ),
}


def build_bands(activity: ActivityCode, bounds: list[float]) -> list[Band]:
    """Return adjacent bands that meet at `bounds`. The first and the last are open-ended."""
    intervals = pairwise([None, *bounds, None])
    return [
        Band(min=lower_bound, max=upper_bound, rating=rating, label=label)
        for (lower_bound, upper_bound), (rating, label) in zip(
            intervals, BAND_TEMPLATES[activity], strict=True
        )
    ]
