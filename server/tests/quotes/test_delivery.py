from concurrent.futures import ThreadPoolExecutor

from dev.processes import LOOPBACK_HOST, find_free_port
from wakeline.quotes.tasks import send_due_quotes


def run_task(count):
    for _ in range(count):
        send_due_quotes()


def test_delivered_quote_becomes_sent(mailbox, submit_quote, get_statuses):
    submit_quote()

    send_due_quotes()

    assert get_statuses() == ["sent"]


def test_message_goes_to_the_partner_with_the_user_as_reply_to(mailbox, submit_quote):
    submit_quote(email="o'neil+cruise@example.com")

    send_due_quotes()

    [message] = mailbox.messages
    assert message["To"] == "agency@partner.example"
    assert message["Reply-To"] == "o'neil+cruise@example.com"


def test_message_body_holds_every_field(mailbox, submit_quote):
    submit_quote(name="Zoë 李", travellers=4, budget="luxury", notes="Balcony 🚢\n.\nQuiet deck")

    send_due_quotes()

    assert mailbox.messages[0].get_content().splitlines() == [
        "Name: Zoë 李",
        "E-mail: traveller@example.com",
        "Region: ALASKA",
        "Month: 2030-06",
        "Travellers: 4",
        "Budget: luxury",
        "",
        "Notes:",
        "Balcony 🚢",
        ".",
        "Quiet deck",
    ]


def test_line_break_in_the_name_adds_no_header(mailbox, submit_quote):
    submit_quote(name="Test\r\nBcc: other@example.com")

    send_due_quotes()

    assert mailbox.messages[0]["Bcc"] is None


def test_repeated_submission_sends_no_second_message(mailbox, submit_quote):
    quote_id = submit_quote().json()["id"]
    send_due_quotes()

    submit_quote(id=quote_id)
    send_due_quotes()

    assert len(mailbox.messages) == 1


def test_quote_is_sent_after_a_451_and_a_550(mailbox, submit_quote, get_statuses):
    mailbox.error_replies = ["451 Try later", "550 Rejected"]
    submit_quote()

    run_task(2)
    assert get_statuses() == ["queued"]
    run_task(1)
    assert get_statuses() == ["sent"]


def test_quote_fails_after_three_failures(mailbox, submit_quote, get_statuses):
    mailbox.error_replies = ["451 Try later"] * 3
    submit_quote()

    run_task(4)

    assert get_statuses() == ["failed"]


def test_next_attempt_waits_for_the_retry_delay(mailbox, submit_quote, override_settings):
    override_settings(QUOTE_RETRY_SECONDS=60)
    mailbox.error_replies = ["451 Try later"]
    submit_quote()

    run_task(2)

    assert mailbox.attempt_count == 1


def test_unreachable_server_is_a_failure(mailbox, submit_quote, get_statuses, override_settings):
    override_settings(SMTP_URL=f"smtp://{LOOPBACK_HOST}:{find_free_port()}")
    submit_quote()

    run_task(3)

    assert get_statuses() == ["failed"]


def test_retry_sends_a_failed_quote(client, mailbox, submit_quote, get_statuses):
    mailbox.error_replies = ["550 Rejected"] * 3
    quote_id = submit_quote().json()["id"]
    run_task(3)

    client.post(f"/quotes/{quote_id}/retry")
    send_due_quotes()

    assert get_statuses() == ["sent"]


def test_retry_of_a_sent_quote_sends_nothing(client, mailbox, submit_quote):
    quote_id = submit_quote().json()["id"]
    send_due_quotes()

    client.post(f"/quotes/{quote_id}/retry")
    send_due_quotes()

    assert len(mailbox.messages) == 1


def test_quote_stays_queued_without_smtp_settings(submit_quote, get_statuses, override_settings):
    override_settings(SMTP_URL="", QUOTE_RETRY_SECONDS=0)
    submit_quote()

    run_task(3)

    assert get_statuses() == ["queued"]


def test_concurrent_workers_send_each_quote_once(mailbox, submit_quote):
    mailbox.reply_delay_seconds = 0.05
    for _ in range(8):
        submit_quote()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_task, [2] * 4))

    message_ids = [message["Message-ID"] for message in mailbox.messages]
    assert len(message_ids) == len(set(message_ids)) == 8
