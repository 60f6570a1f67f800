from flask import Blueprint

blueprint = Blueprint("invites", __name__)
