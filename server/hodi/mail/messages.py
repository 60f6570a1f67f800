"""The content of the mails that carry a code."""

from functools import partial
from typing import Literal

from flask_mail import Message
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from hodi.i18n import translate

TEMPLATES = Environment(
    loader=PackageLoader("hodi.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def build_code_message(
    kind: Literal["invite", "passwordReset"],
    *,
    email: str,
    language: str,
    code: str,
    link: str,
    values: dict[str, object],
) -> Message:
    """Build a text and HTML mail. `values` fills the placeholders of the `mail.<kind>` strings."""
    get_text = partial(translate, language, catalog="", **values)
    # A line break in an organization's name must not start another header.
    subject = " ".join(get_text(f"mail.{kind}.subject").split())
    context = {
        "language": language,
        "subject": subject,
        "code": code,
        "link": link,
        "greeting": get_text("mail.greeting"),
        "open_app": get_text("mail.openApp"),
        "link_hint": get_text("mail.linkHint"),
        "introduction": get_text(f"mail.{kind}.introduction"),
        "expiry": get_text(f"mail.{kind}.expiry"),
        "unexpected": get_text(f"mail.{kind}.unexpected"),
    }
    return Message(
        subject=subject,
        recipients=[email],
        body=TEMPLATES.get_template("code_mail.txt").render(context),
        html=TEMPLATES.get_template("code_mail.html").render(context),
    )
