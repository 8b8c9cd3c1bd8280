// Runs in gjs. It reads one JSON request per line from stdin, and prints one JSON response per line.
/* global imports */
imports.gi.versions.Gtk = '3.0';
imports.gi.versions.WebKit2 = '4.1';
const { Gio, GLib, Gtk, WebKit2: WebKit } = imports.gi;

Gio._promisify(Gio.DataInputStream.prototype, 'read_line_async', 'read_line_finish_utf8');
Gio._promisify(WebKit.WebView.prototype, 'call_async_javascript_function');

Gtk.init(null);
// With hinting, headings are extracted from the PDF in pieces.
Object.assign(Gtk.Settings.get_default(), { gtk_xft_hinting: 0, gtk_xft_hintstyle: 'hintnone' });

function createWebView(settings) {
  const webView = new WebKit.WebView({ settings: new WebKit.Settings(settings) });
  new Gtk.Window({ child: webView, default_width: 900, default_height: 900 }).show_all();
  return webView;
}

const layoutView = createWebView({ enable_javascript: true });
const printView = createWebView({ enable_javascript: false });

function loadHtml(webView, html) {
  return new Promise((resolve) => {
    const handlerId = webView.connect('load-changed', (_webView, event) => {
      if (event !== WebKit.LoadEvent.FINISHED) return;
      webView.disconnect(handlerId);
      resolve();
    });
    webView.load_html(html, null);
  });
}

const commands = {
  loadLayoutPage: ({ html }) => loadHtml(layoutView, html),

  async evaluateScript({ expression }) {
    const value = await layoutView.call_async_javascript_function(`return ${expression}`, -1, null, null, null, null);
    return JSON.parse(value.to_json(0));
  },

  async printPdf({ html, widthPt, heightPt, outputPath }) {
    await loadHtml(printView, html);
    const pageSetup = new Gtk.PageSetup();
    pageSetup.set_paper_size(Gtk.PaperSize.new_custom('custom', 'custom', widthPt, heightPt, Gtk.Unit.POINTS));
    for (const side of ['top', 'right', 'bottom', 'left']) pageSetup[`set_${side}_margin`](0, Gtk.Unit.POINTS);
    const printSettings = new Gtk.PrintSettings();
    printSettings.set_printer('Print to File');
    printSettings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, 'pdf');
    printSettings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, GLib.filename_to_uri(outputPath, null));
    const operation = new WebKit.PrintOperation({
      web_view: printView,
      page_setup: pageSetup,
      print_settings: printSettings,
    });
    await new Promise((resolve, reject) => {
      operation.connect('finished', () => resolve());
      operation.connect('failed', (_operation, error) => reject(error));
      operation.print();
    });
  },
};

async function serveRequests() {
  const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }) });
  for (;;) {
    const [line] = await input.read_line_async(GLib.PRIORITY_DEFAULT, null);
    if (line === null) return;
    const { command, ...parameters } = JSON.parse(line);
    print(JSON.stringify((await commands[command](parameters)) ?? null));
  }
}

serveRequests()
  .catch(console.error)
  .finally(() => Gtk.main_quit());
Gtk.main();
