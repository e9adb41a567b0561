"""Drives the back office as a browser does: it submits the forms that the pages render."""

from bs4 import BeautifulSoup

from tests.factories import EDITOR_PASSWORD


def read_form_values(form):
    values = {}
    for control in form.select("input[name], textarea[name], select[name]"):
        is_unchecked = (
            control.get("type") in ("checkbox", "radio") and "checked" not in control.attrs
        )
        if is_unchecked or control.get("type") == "file" or control.find_parent("template"):
            continue
        if control.name == "select":
            value = (control.select_one("[selected]") or control.option)["value"]
        elif control.name == "textarea":
            value = control.text.lstrip("\r\n")
        else:
            value = control.get("value", "")
        values.setdefault(control["name"], []).append(value)
    return values


def get_text(element):
    return " ".join(element.get_text(" ").split())


class Page:
    def __init__(self, client, response):
        self.client = client
        self.status_code = response.status_code
        self.headers = response.headers
        self.path = response.request.path
        self.url = response.request.full_path
        self.html = BeautifulSoup(response.text, "html.parser")
        self.text = get_text(self.html.main or self.html)

    def list_texts(self, selector):
        return [get_text(element) for element in self.html.select(selector)]

    def get_section_text(self, title):
        return get_text(self.html.find("section", attrs={"aria-label": title}))

    def get_field_values(self, name):
        return read_form_values(self.html.main).get(name, [])

    def list_invalid_fields(self):
        return list(dict.fromkeys(field["name"] for field in self.html.select("[aria-invalid]")))

    def has_button(self, label):
        return self.find_button(label) is not None

    def find_button(self, label):
        for button in self.html.select("button"):
            if label in (get_text(button), button.get("aria-label")):
                return button
        return None

    def submit_form(self, button_label, /, **values):
        """Press the button, with `values` typed over the form's current values."""
        form = self.find_button(button_label).find_parent("form")
        data = read_form_values(form) | values
        if form.get("method") == "post":
            url = form.get("action", self.url)
            response = self.client.post(url, data=data, follow_redirects=True)
        else:
            response = self.client.get(self.path, query_string=data, follow_redirects=True)
        return Page(self.client, response)


class Browser:
    def __init__(self, app):
        self.client = app.test_client()

    def open_page(self, url):
        return Page(self.client, self.client.get(url, follow_redirects=True))

    def sign_in(self, email, password=EDITOR_PASSWORD):
        page = self.open_page("/admin/sign-in")
        return page.submit_form("Sign in", email=email, password=password)

    def post_values(self, url, **values):
        """Post `values` with a valid CSRF token, without loading the form at `url`."""
        csrf_token = self.open_page("/admin/sign-in").get_field_values("csrf_token")
        data = {"csrf_token": csrf_token} | values
        return Page(self.client, self.client.post(url, data=data, follow_redirects=True))


def create_signed_in_browser(app, editor):
    browser = Browser(app)
    browser.sign_in(editor.email)
    return browser
