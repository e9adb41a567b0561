import pytest

from limni.organisations.models import OrganisationKind
from tests.admin.browser import Browser, create_signed_in_browser
from tests.factories import create_editor, create_organisation


@pytest.fixture
def operator(app):
    return create_organisation(name="Valley Hydro")


@pytest.fixture
def partner(app):
    return create_organisation(name="Canoe Club", kind=OrganisationKind.PARTNER)


@pytest.fixture
def editor(operator):
    return create_editor(operator, email="operator@example.org")


@pytest.fixture
def partner_editor(partner):
    return create_editor(partner, email="partner@example.org")


@pytest.fixture
def anonymous_browser(app):
    return Browser(app)


@pytest.fixture
def browser(app, editor):
    """A browser in which an editor of the operator is signed in."""
    return create_signed_in_browser(app, editor)


@pytest.fixture
def partner_browser(app, partner_editor):
    return create_signed_in_browser(app, partner_editor)
