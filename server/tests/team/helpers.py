def create_assigned_thread(client, number, assignee):
    body = {"numberId": number.id, "counterpartE164s": ["+12125550142"]}
    thread_id = client.post("/api/threads", body).json()["id"]
    assert client.patch(f"/api/threads/{thread_id}", {"assigneeId": assignee.id}).status_code == 200
    return thread_id


def get_assignee_id(client, thread_id):
    return client.get(f"/api/threads/{thread_id}").json()["assigneeId"]


def create_ring_group_flow(client, name, users):
    config = {"userIds": [user.id for user in users], "timeoutSec": 20}
    step = {"id": "group", "order": 0, "type": "ringGroup", "config": config}
    response = client.post("/api/flows", {"name": name, "steps": [step]})
    assert response.status_code == 201, response.json()
    return response.json()["id"]
