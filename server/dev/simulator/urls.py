from django.urls import path

from dev.simulator.views import PAGE_DIRECTORY, BusinessNumberListView, serve_page_file

urlpatterns = [
    path("", serve_page_file, {"file_path": PAGE_DIRECTORY / "index.html"}),
    path("numbers", BusinessNumberListView.as_view()),
    *(
        path(f"page/{file_path.name}", serve_page_file, {"file_path": file_path})
        for file_path in PAGE_DIRECTORY.iterdir()
    ),
]
