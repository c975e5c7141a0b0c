"""The operator's daily mail: unconfirmed events, open review items and stale sources."""

from datetime import timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import case
from sqlalchemy.orm import Session

from naklen.broadcasts.listings.review import list_open_review_items
from naklen.broadcasts.overview import format_overview, format_time, list_overviews
from naklen.broadcasts.schemas import EventOverview
from naklen.broadcasts.stale_sources import list_stale_sources
from naklen.core.clock import ISTANBUL, get_current_time, get_unconfirmed_start
from naklen.core.errors import UnavailableError
from naklen.core.mail import send_mail
from naklen.core.services import Services
from naklen.events.enums import EventStatus
from naklen.events.models import Event

HORIZON = timedelta(hours=72)
MAX_SECTION_LINE_COUNT = 300

# The mail is plain text, so nothing is escaped.
templates = Environment(
    loader=PackageLoader("naklen.broadcasts"), trim_blocks=True, undefined=StrictUndefined
)
templates.filters.update(format_overview=format_overview, format_time=format_time)


def list_unconfirmed_events(session: Session) -> list[EventOverview]:
    now = get_current_time()
    # An event with no confirmed time may start at any hour of its date.
    first_day, last_day = (time.astimezone(ISTANBUL).date() for time in (now, now + HORIZON))
    start = case((Event.is_start_time_confirmed, now), else_=get_unconfirmed_start(first_day))
    end = case(
        (Event.is_start_time_confirmed, now + HORIZON), else_=get_unconfirmed_start(last_day)
    )
    events = list_overviews(
        session,
        Event.start_at.between(start, end),
        Event.status == EventStatus.SCHEDULED,
        ~Event.has_no_broadcast,
    )
    return [event for event in events if not any(item.is_confirmed for item in event.broadcasts)]


def render_daily_mail(services: Services) -> tuple[str, str]:
    """Return the subject and the text."""
    with services.begin_transaction() as session:
        events = list_unconfirmed_events(session)
        review_items = list_open_review_items(session)
        sources = list_stale_sources(session, services.settings)
    subject = (
        f"Naklen: {len(events)} without a channel, {len(review_items)} to review, "
        f"{len(sources)} not updating"
    )
    text = templates.get_template("daily_mail.txt").render(
        events=events, review_items=review_items, sources=sources, limit=MAX_SECTION_LINE_COUNT
    )
    return subject, text


def send_daily_mail(services: Services) -> None:
    recipient = services.settings.operator_email
    if recipient is None:
        raise UnavailableError("Set OPERATOR_EMAIL to send the daily mail")
    send_mail(services.settings, recipient, *render_daily_mail(services))
