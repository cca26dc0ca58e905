from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from flask import render_template
from flask_mail import Message

from layon.accounts.models import Locale
from layon.hunts.models import HuntDay
from layon.notifications.models import Notification, NotificationKind


@dataclass(frozen=True)
class MailText:
    # Takes {day} only: without user text, a header cannot be forged or misread.
    subject: str
    introduction: str
    next_step: str


MAIL_TEXTS = {
    NotificationKind.HUNT_INVITATION: {
        Locale.FR: MailText(
            subject="Invitation à la chasse du {day}",
            introduction="{actor_name} vous invite à une journée de chasse.",
            next_step="Pour répondre, ouvrez l’agenda de Layon.",
        ),
        Locale.EN: MailText(
            subject="Invitation to the hunt on {day}",
            introduction="{actor_name} invites you to a hunt day.",
            next_step="To answer, open the agenda in Layon.",
        ),
    },
    NotificationKind.HUNT_CANCELLED: {
        Locale.FR: MailText(
            subject="Chasse du {day} annulée",
            introduction="Cette journée de chasse est annulée.",
            next_step="Vos autres chasses sont dans l’agenda de Layon.",
        ),
        Locale.EN: MailText(
            subject="Hunt on {day} cancelled",
            introduction="This hunt day has been cancelled.",
            next_step="Your other hunts are in the agenda in Layon.",
        ),
    },
}
FOOTERS = {
    Locale.FR: "Pour ne plus recevoir ces e-mails, ouvrez Layon, puis Profil, Compte et confidentialité.",
    Locale.EN: "To stop these emails, open Layon, then Profile, Account and privacy.",
}
WEEKDAY_NAMES = {
    Locale.FR: ["lundi", "mardi", "mercredi", "jeudi", "vendredi", "samedi", "dimanche"],
    Locale.EN: ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"],
}
MONTH_NAMES = {
    Locale.FR: ["janvier", "février", "mars", "avril", "mai", "juin",
                "juillet", "août", "septembre", "octobre", "novembre", "décembre"],
    Locale.EN: ["January", "February", "March", "April", "May", "June",
                "July", "August", "September", "October", "November", "December"],
}  # fmt: skip


def format_day(local_time: datetime, locale: Locale) -> str:
    day_number = "1er" if locale is Locale.FR and local_time.day == 1 else local_time.day
    weekday_name = WEEKDAY_NAMES[locale][local_time.weekday()]
    return f"{weekday_name} {day_number} {MONTH_NAMES[locale][local_time.month - 1]} {local_time.year}"


def format_time(local_time: datetime, locale: Locale) -> str:
    if locale is Locale.EN:
        return f"{local_time.hour}:{local_time.minute:02}"
    return f"{local_time.hour}\u00a0h\u00a0{local_time.minute:02}".removesuffix("\u00a000")


def build_hunt_message(notification: Notification, hunt_day: HuntDay) -> Message:
    """Write notification in its recipient's language, with the times in hunt_day's time zone."""
    locale = notification.user.locale
    text = MAIL_TEXTS[notification.kind][locale]
    time_zone = ZoneInfo(hunt_day.time_zone)
    starts_at = hunt_day.starts_at.astimezone(time_zone)
    day = format_day(starts_at, locale)
    context = {
        "locale": locale,
        "introduction": text.introduction.format(actor_name=(notification.actor or hunt_day.organiser).display_name),
        "title": hunt_day.title,
        "day": day[0].upper() + day[1:],
        "start_time": format_time(starts_at, locale),
        "end_time": format_time(hunt_day.ends_at.astimezone(time_zone), locale),
        "time_zone": hunt_day.time_zone,
        "next_step": text.next_step,
        "footer": FOOTERS[locale],
    }
    return Message(
        subject=text.subject.format(day=day),
        recipients=[notification.user.email],
        body=render_template("hunt_mail.txt", **context),
        html=render_template("hunt_mail.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
