import requests
from flask import Flask

from dev.demo.accounts import DEMO_ACCOUNTS


def start_demo(app: Flask, api_url: str) -> None:
    """Create the demo accounts through the API at api_url."""
    for account in DEMO_ACCOUNTS:
        id_token = requests.post(f"{api_url}/dev/id-token", json=vars(account)).json()
        access_token = requests.post(f"{api_url}/auth/google", json=id_token).json()["accessToken"]
        requests.patch(f"{api_url}/me", json={"country": "FR"}, headers={"Authorization": f"Bearer {access_token}"})
