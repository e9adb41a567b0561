"""The fictional operator and partners, each with one editor."""

from dataclasses import dataclass

from werkzeug.security import generate_password_hash

from dev.seed.identifiers import build_sample_id
from dev.upstreams import get_stub_url
from dev.upstreams.stations import ANGLING_FEED, CANOE_FEED, OPERATOR_FEED
from limni.organisations.models import Editor, Organisation, OrganisationKind

EDITOR_PASSWORD = "limni-dev-password"


@dataclass(frozen=True)
class SampleOrganisation:
    name: str
    kind: OrganisationKind
    feed_name: str
    editor_email: str


OPERATOR = SampleOrganisation(
    "Hydro Hautes Vallées", OrganisationKind.OPERATOR, OPERATOR_FEED, "operator@example.org"
)
CANOE_PARTNER = SampleOrganisation(
    "Comité Pagaies du Massif", OrganisationKind.PARTNER, CANOE_FEED, "canoe@example.org"
)
ANGLING_PARTNER = SampleOrganisation(
    "Pêcheurs des Trois Gorges", OrganisationKind.PARTNER, ANGLING_FEED, "angling@example.org"
)
SAMPLE_ORGANISATIONS = (OPERATOR, CANOE_PARTNER, ANGLING_PARTNER)


def build_organisation(sample: SampleOrganisation) -> Organisation:
    password_hash = generate_password_hash(EDITOR_PASSWORD)
    return Organisation(
        id=build_sample_id(sample.name),
        name=sample.name,
        kind=sample.kind,
        website_url=f"https://example.org/{sample.feed_name}",
        feed_url=f"{get_stub_url()}/feeds/{sample.feed_name}.csv",
        editors=[Editor(email=sample.editor_email, password_hash=password_hash)],
    )
