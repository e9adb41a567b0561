"""Prints the HTML of the sign-in e-mail, with a code that is not valid."""

import argparse

from limni import create_app
from limni.accounts.sign_in_email import build_sign_in_email
from limni.languages import Language

EXAMPLE_CODE = "0123456789abcdef0123456789abcdef01234567"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("language", type=Language, choices=list(Language))
    language = parser.parse_args().language
    with create_app().app_context():
        print(build_sign_in_email("name@example.org", EXAMPLE_CODE, language).html)


if __name__ == "__main__":
    main()
