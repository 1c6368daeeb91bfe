import random
from concurrent.futures import ThreadPoolExecutor

from dev.sync_changes import build_checklist, build_creation, build_edit, build_item

DEVICE_COUNT = 50
ROUND_COUNT = 3


def test_fifty_devices_editing_the_same_rows_converge(sync):
    checklist = sync.create(build_checklist())
    shared_items = [sync.create(build_item(checklist)) for _ in range(10)]
    cursors = [0] * DEVICE_COUNT
    replicas = [{} for _ in range(DEVICE_COUNT)]

    def sync_device(device_index, *changes):
        response = sync.push(*changes, cursor=cursors[device_index])
        cursors[device_index] = response["cursor"]
        for row in response["rows"]:
            replicas[device_index][row["record"]["values"]["id"]] = row["record"]

    def edit_rows(device_index):
        for round_index in range(ROUND_COUNT):
            timestamp = 10 + round_index * DEVICE_COUNT + device_index
            items = random.Random(timestamp).sample(shared_items, 5)
            edits = [build_edit(item, timestamp, text=str(timestamp)) for item in items]
            sync_device(device_index, *edits, build_creation(build_item(checklist)))

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        list(executor.map(edit_rows, range(DEVICE_COUNT)))
        list(executor.map(sync_device, range(DEVICE_COUNT)))

    assert len(replicas[0]) == 1 + len(shared_items) + DEVICE_COUNT * ROUND_COUNT
    assert all(replica == replicas[0] for replica in replicas)
