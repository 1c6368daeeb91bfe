"""Quote delivery through real Celery processes."""

from dev.environment import delete_redis_keys
from dev.processes import run_module, wait_until
from wakeline.quotes.tasks import send_due_quotes


def test_beat_and_worker_send_a_quote_after_redis_loses_its_data(
    mailbox, submit_quote, get_statuses
):
    submit_quote()
    delete_redis_keys()

    with run_module("wakeline", "worker"), run_module("wakeline", "beat"):
        wait_until(lambda: get_statuses() == ["sent"])

    assert len(mailbox.messages) == 1


def test_quote_is_sent_after_its_worker_is_killed_during_delivery(
    mailbox, submit_quote, get_statuses
):
    mailbox.reply_delay_seconds = 600
    submit_quote()
    with run_module("wakeline", "worker"), run_module("wakeline", "beat"):
        wait_until(lambda: mailbox.attempt_count == 1)
    mailbox.reply_delay_seconds = 0

    wait_until(lambda: send_due_quotes() or get_statuses() == ["sent"])

    assert len(mailbox.messages) == 1
