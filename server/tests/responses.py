def get_error(response):
    """Return the status code and the reason of an error response."""
    return response.status_code, response.json["reason"]
