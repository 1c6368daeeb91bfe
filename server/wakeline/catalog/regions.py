"""Cruise regions."""

from enum import StrEnum


class Region(StrEnum):
    """A cruising area. Every coast of the world belongs to exactly one."""

    CARIBBEAN = "caribbean"
    BAHAMAS_BERMUDA = "bahamas-bermuda"
    US_EAST_GULF = "us-east-gulf"
    CANADA_NEW_ENGLAND = "canada-new-england"
    ALASKA = "alaska"
    PACIFIC_COAST = "pacific-coast"
    MEXICO_CENTRAL_AMERICA = "mexico-central-america"
    SOUTH_AMERICA = "south-america"
    MEDITERRANEAN = "mediterranean"
    WESTERN_EUROPE = "western-europe"
    BRITISH_ISLES = "british-isles"
    NORTHERN_EUROPE = "northern-europe"
    ARCTIC = "arctic"
    AFRICA = "africa"
    MIDDLE_EAST = "middle-east"
    ASIA = "asia"
    AUSTRALIA_NEW_ZEALAND = "australia-new-zealand"
    PACIFIC_ISLANDS = "pacific-islands"
    ANTARCTICA = "antarctica"
