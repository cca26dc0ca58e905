from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from tests.support.authentication import create_auth_headers

DRIVE_ID = uuid4()
FIRST_WRITE_TIME = datetime(2025, 1, 11, 8, tzinfo=UTC)


def get_timestamp(minute):
    return (FIRST_WRITE_TIME + timedelta(minutes=minute)).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_stand_id(stand_number):
    return str(UUID(int=stand_number))


class RosterClient:
    """Calls hunt_day's roster routes as user. `minute` orders the writes."""

    def __init__(self, client, hunt_day, user):
        self.client = client
        self.url = f"/hunt-days/{hunt_day.id}"
        self.user = user
        self.id = str(user.id)
        self.headers = create_auth_headers(user)

    def send_request(self, method, path, body=None):
        return self.client.open(f"{self.url}/{path}", method=method, json=body, headers=self.headers)

    def get_roster(self):
        return self.send_request("GET", "roster")

    def save_entry(self, person_id, **fields):
        entry = {"guestName": None, "role": "shooter", "attendance": "present", "isLicenceChecked": False}
        return self.send_request("PUT", f"roster/{person_id}", entry | fields)

    def remove_guest(self, guest_id):
        return self.send_request("DELETE", f"guests/{guest_id}")

    def save_briefing(self, instructions="Tir fichant", minute=0):
        texts = {"meetingPoint": "Cabane", "instructions": instructions, "hornCode": ""}
        return self.send_request("PUT", "briefing", texts | {"updatedAt": get_timestamp(minute)})

    def acknowledge_briefing(self, minute=0):
        return self.send_request("PUT", "briefing/acknowledgement", {"briefingUpdatedAt": get_timestamp(minute)})

    def save_plan(self, *person_stand_pairs, minute=0, drive_id=DRIVE_ID):
        assignments = [
            {
                "personId": person_id,
                "standId": get_stand_id(number),
                "standNumber": number,
                "standName": "",
                "isManual": True,
            }
            for person_id, number in person_stand_pairs
        ]
        plan = {"driveName": "Les Ronciers", "assignments": assignments, "updatedAt": get_timestamp(minute)}
        return self.send_request("PUT", f"stand-plans/{drive_id}", plan)

    def save_check_in(self, person_id, stand_number=1, minute=0):
        check_in = {"standId": get_stand_id(stand_number), "recordedAt": get_timestamp(minute)}
        return self.send_request("PUT", f"stand-plans/{DRIVE_ID}/check-ins/{person_id}", check_in)

    def save_drive_session(self, drive_session_id, ended_at=None):
        times = {"startedAt": get_timestamp(0), "endedAt": ended_at}
        drive = {"driveId": DRIVE_ID, "driveName": "Les Ronciers"}
        return self.send_request("PUT", f"drive-sessions/{drive_session_id}", drive | times)

    def delete_drive_session(self, drive_session_id):
        return self.send_request("DELETE", f"drive-sessions/{drive_session_id}")

    def get_stand_numbers(self):
        [plan] = self.get_roster().json["standPlans"]
        return {assignment["personId"]: assignment["standNumber"] for assignment in plan["assignments"]}
