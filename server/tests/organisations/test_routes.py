from limni.organisations.models import OrganisationKind
from tests.factories import create_organisation


def test_operator_is_listed_before_the_partners(client):
    create_organisation(name="Anglers", kind=OrganisationKind.PARTNER)
    create_organisation(name="Hydro", kind=OrganisationKind.OPERATOR)

    assert [row["name"] for row in client.get("/organisations").json] == ["Hydro", "Anglers"]


def test_organisation_has_only_its_public_fields(client):
    organisation = create_organisation(
        name="Hydro", website_url="https://example.org", feed_url="https://example.org/?key=1"
    )

    assert client.get("/organisations").json == [
        {
            "id": str(organisation.id),
            "name": "Hydro",
            "kind": "OPERATOR",
            "websiteUrl": "https://example.org",
        }
    ]
