import smtplib
import subprocess

import pytest

from hodi.auth.jobs import send_reset_mail
from hodi.invites.jobs import send_invite_mail
from tests.accounts.helpers import (
    CODE_PATTERN,
    EMAIL,
    create_invite,
    get_error,
    reset_password,
)
from tests.processes import TIMEOUT_SECONDS, WORKER_COMMAND


@pytest.fixture
def run_job(app, inbox):
    def call_job(job, *arguments):
        with app.app_context():
            job(*arguments)

    return call_job


@pytest.fixture
def code(admin_client):
    return create_invite(admin_client).json["code"]


def get_content(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def read_log_until(process, expected_text):
    log = ""
    for line in process.stderr:
        log += line
        if expected_text in line:
            return log
    pytest.fail(f"The process ended without logging {expected_text!r}:\n{log}")


def test_the_worker_delivers_a_queued_invite(start_process, inbox, code):
    start_process(*WORKER_COMMAND)

    message = inbox.get(timeout=TIMEOUT_SECONDS)

    assert (message["To"], CODE_PATTERN.search(get_content(message))[0]) == (EMAIL, code)


def test_the_worker_retries_an_smtp_failure_without_logging_the_code(
    start_process, settings, closed_port, code
):
    settings.smtp_host, settings.smtp_port = "127.0.0.1", closed_port
    worker = start_process(*WORKER_COMMAND, stderr=subprocess.PIPE, text=True)

    log = read_log_until(worker, "invites.send_mail will retry")

    assert code not in log


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_an_invite_mail_has_the_deep_link(run_job, inbox, code, subtype):
    run_job(send_invite_mail, code, "en")

    assert f"hodi://invite?code={code}" in get_content(inbox.get_nowait(), subtype)


def test_a_name_stays_text_in_the_html(run_job, inbox, admin_client):
    code = create_invite(admin_client, fullName="<b>Ọláyínká</b> {{name}}").json["code"]

    run_job(send_invite_mail, code, "en")

    assert "&lt;b&gt;Ọláyínká&lt;/b&gt; {{name}}" in get_content(inbox.get_nowait(), "html")


def test_a_line_break_in_the_organization_name_stays_in_the_subject(run_job, inbox, factory):
    organization = factory.create_organization(name="Santé\r\nBcc: other@example.org")
    admin_client = factory.create_client(factory.create_user(organization, role="admin"))

    run_job(send_invite_mail, create_invite(admin_client).json["code"], "en")

    assert inbox.get_nowait()["Subject"] == "Join Santé Bcc: other@example.org on Hodi"


def test_no_mail_is_sent_for_a_replaced_code(run_job, inbox, admin_client, code):
    create_invite(admin_client)

    run_job(send_invite_mail, code, "en")

    assert inbox.empty()


def test_no_mail_is_sent_when_the_server_lacks_starttls(run_job, settings, code):
    settings.smtp_security = "starttls"

    with pytest.raises(smtplib.SMTPNotSupportedError):
        run_job(send_invite_mail, code, "en")


def test_a_reset_mail_has_the_deep_link(run_job, inbox, user):
    run_job(send_reset_mail, EMAIL)

    text = get_content(inbox.get_nowait())
    assert "hodi://reset-password?email=amina%40example.org&code=" in text


def test_a_mailed_code_resets_the_password(run_job, inbox, client, user):
    run_job(send_reset_mail, EMAIL)
    code = CODE_PATTERN.search(get_content(inbox.get_nowait()))[0]

    assert reset_password(client, code).status_code == 200


def test_a_mailed_code_expires_after_an_hour(run_job, inbox, client, user, advance_clock):
    run_job(send_reset_mail, EMAIL)
    code = CODE_PATTERN.search(get_content(inbox.get_nowait()))[0]
    advance_clock(hours=1, seconds=1)

    assert get_error(reset_password(client, code)) == (401, "code_expired")


def test_no_reset_mail_is_sent_to_an_unknown_email(run_job, inbox):
    run_job(send_reset_mail, "nobody@example.org")

    assert inbox.empty()
