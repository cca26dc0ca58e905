import smtplib
import ssl
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from threading import Thread
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from layon.accounts.models import Locale
from layon.core.database import commit_transaction
from layon.core.mail import configure_mail
from layon.core.settings import MailSettings
from layon.hunts.models import HuntState, InvitationStatus
from layon.notifications.models import Notification, NotificationKind
from layon.notifications.operations import create_notifications
from layon.notifications.tasks import send_pending_mail
from tests.factories.friends import BlockFactory
from tests.factories.hunts import InvitationFactory
from tests.factories.notifications import NotificationFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows
from tests.support.smtp import SMTP_HOST, RecordingSmtpServer, create_certificate_pem

SHUTDOWN_POLL_INTERVAL_S = 0.01
# 08:30 on Saturday in Europe/Paris.
STARTS_AT = datetime(2098, 11, 1, 7, 30, tzinfo=UTC)
MARKUP_TITLE = '<b>Été</b> & "100%" _{day}_ {{ 7*7 }} 🐗'


@pytest.fixture
def smtp_server(app, monkeypatch, tmp_path):
    certificate_path = tmp_path / "smtp.pem"
    certificate_path.write_bytes(create_certificate_pem())
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with RecordingSmtpServer(certificate_path) as server:
        mail_settings = MailSettings(SMTP_HOST, server.server_address[1], "Layon <layon@example.org>")
        monkeypatch.setitem(
            app.extensions, "layon.settings", replace(app.extensions["layon.settings"], mail=mail_settings)
        )
        configure_mail(app, mail_settings)
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_S]).start()
        yield server
        server.shutdown()


def notify_invitee(app, invitation, kind=NotificationKind.HUNT_INVITATION):
    hunt_day = invitation.hunt_day
    with app.app_context():
        create_notifications(hunt_day.organiser, [invitation.user_id], kind, hunt_day.id, hunt_day.title)
        commit_transaction()


def create_pending_mail():
    invitation = InvitationFactory()
    return NotificationFactory(
        user=invitation.user,
        kind=NotificationKind.HUNT_INVITATION,
        subject_id=invitation.hunt_day_id,
        is_mail_pending=True,
    )


def get_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content().replace("\u00a0", " ")


def get_recipients(smtp_server):
    return [message["To"] for message in smtp_server.messages]


@pytest.mark.parametrize(
    ("kind", "locale", "expected_subject"),
    [
        (NotificationKind.HUNT_INVITATION, Locale.FR, "Invitation à la chasse du samedi 1er novembre 2098"),
        (NotificationKind.HUNT_INVITATION, Locale.EN, "Invitation to the hunt on Saturday 1 November 2098"),
        (NotificationKind.HUNT_CANCELLED, Locale.FR, "Chasse du samedi 1er novembre 2098 annulée"),
        (NotificationKind.HUNT_CANCELLED, Locale.EN, "Hunt on Saturday 1 November 2098 cancelled"),
    ],
)
def test_mail_uses_language_of_recipient(app, smtp_server, kind, locale, expected_subject):
    notify_invitee(app, InvitationFactory(user__locale=locale, hunt_day__starts_at=STARTS_AT), kind)

    assert [message["Subject"] for message in smtp_server.messages] == [expected_subject]


@pytest.mark.parametrize(
    ("time_zone", "expected_times"), [("Europe/Paris", "8 h 30 – 16 h ("), ("Indian/Reunion", "11 h 30 – 19 h (")]
)
def test_mail_uses_time_zone_of_hunt(app, smtp_server, time_zone, expected_times):
    invitation = InvitationFactory(
        hunt_day__starts_at=STARTS_AT, hunt_day__ends_at=STARTS_AT + timedelta(hours=7.5), hunt_day__time_zone=time_zone
    )

    notify_invitee(app, invitation)

    assert expected_times in get_body(smtp_server.messages[0])


def test_plain_body_has_title_as_typed(app, smtp_server):
    notify_invitee(app, InvitationFactory(hunt_day__title=MARKUP_TITLE))

    assert MARKUP_TITLE in get_body(smtp_server.messages[0])


def test_html_body_escapes_title_and_name(app, smtp_server):
    notify_invitee(app, InvitationFactory(hunt_day__title=MARKUP_TITLE, hunt_day__organiser__display_name="<b>Été</b>"))

    assert get_body(smtp_server.messages[0], "html").count("&lt;b&gt;Été&lt;/b&gt;") == 2


def test_line_break_in_title_adds_no_header(app, smtp_server):
    notify_invitee(app, InvitationFactory(hunt_day__title="Battue\r\nCc: other@example.org"))

    assert "Cc" not in smtp_server.messages[0]


@pytest.mark.parametrize(
    "invitation_values",
    [
        pytest.param({"user__is_mail_enabled": False}, id="mail_disabled"),
        pytest.param({"hunt_day__state": HuntState.CANCELLED}, id="hunt_cancelled"),
        pytest.param({"hunt_day__starts_at": datetime(2020, 1, 1, tzinfo=UTC)}, id="hunt_in_past"),
    ],
)
def test_invitation_is_not_mailed(app, smtp_server, invitation_values):
    notify_invitee(app, InvitationFactory(**invitation_values))

    assert smtp_server.messages == []
    assert count_rows(Notification, Notification.is_mail_pending) == 0


@pytest.mark.parametrize(("status", "expected_count"), [(InvitationStatus.ACCEPTED, 1), (InvitationStatus.INVITED, 0)])
def test_cancellation_by_blocked_organiser_is_mailed_to_participant_only(app, smtp_server, status, expected_count):
    invitation = InvitationFactory(status=status)
    BlockFactory(blocker=invitation.user, blocked=invitation.hunt_day.organiser)

    notify_invitee(app, invitation, NotificationKind.HUNT_CANCELLED)

    assert len(smtp_server.messages) == expected_count


def test_cancellation_by_account_deletion_is_mailed(client, smtp_server):
    invitation = InvitationFactory()

    client.delete("/me", headers=create_auth_headers(invitation.hunt_day.organiser))

    assert get_recipients(smtp_server) == [invitation.user.email]


def test_other_kinds_are_not_mailed(app, smtp_server):
    notify_invitee(app, InvitationFactory(), NotificationKind.HUNT_CHANGED)

    assert smtp_server.messages == []


def test_server_without_mail_settings_queues_no_mail(app):
    notify_invitee(app, InvitationFactory())

    assert count_rows(Notification, Notification.is_mail_pending) == 0


def test_periodic_task_sends_mail_once_after_broker_outage(client, smtp_server):
    invitation = InvitationFactory()
    headers = create_auth_headers(invitation.hunt_day.organiser)
    with patch.object(send_pending_mail, "delay", side_effect=OperationalError("Redis is down")):
        response = client.post(f"/hunt-days/{invitation.hunt_day_id}/cancel", headers=headers)

    send_pending_mail()
    send_pending_mail()

    assert response.status_code == 200
    assert get_recipients(smtp_server) == [invitation.user.email]


def test_concurrent_workers_send_each_mail_once(smtp_server):
    expected_recipients = [create_pending_mail().user.email for _ in range(6)]

    run_concurrently(*[send_pending_mail] * 3)

    assert sorted(get_recipients(smtp_server)) == sorted(expected_recipients)


def test_refused_recipient_does_not_block_later_mail(smtp_server):
    refused, accepted = create_pending_mail(), create_pending_mail()
    smtp_server.refusal_codes[refused.user.email] = 450

    send_pending_mail()

    assert get_recipients(smtp_server) == [accepted.user.email]


@pytest.mark.parametrize(("smtp_code", "expected_pending_count"), [(450, 1), (550, 0)])
def test_only_transient_refusal_stays_pending(smtp_server, smtp_code, expected_pending_count):
    smtp_server.refusal_codes[create_pending_mail().user.email] = smtp_code

    send_pending_mail()

    assert count_rows(Notification, Notification.is_mail_pending) == expected_pending_count


def test_untrusted_certificate_is_refused(smtp_server, monkeypatch):
    create_pending_mail()
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_pending_mail()


def test_unresponsive_server_causes_timeout(smtp_server, monkeypatch):
    create_pending_mail()
    smtp_server.is_unresponsive = True
    monkeypatch.setattr("layon.core.mail.SMTP_TIMEOUT_S", 0.05)

    with pytest.raises(smtplib.SMTPServerDisconnected, match="timed out"):
        send_pending_mail()
